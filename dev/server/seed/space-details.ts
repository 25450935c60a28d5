import type { OpeningHours } from '@saleta/core/contracts/schedule';
import type { SpaceChanges } from '@saleta/core/contracts/spaces';
import { type Listing, type Room, SPECIALTY_OF } from './listings';

const ROOMS: Record<
  Room,
  { reais: number; capacity: number; facilities: string[]; description: string }
> = {
  therapy: {
    reais: 45,
    capacity: 4,
    facilities: ['soundproofing', 'waiting_room', 'coffee'],
    description:
      'Sala acolhedora e silenciosa, com sofá, poltrona e luz indireta. A recepção avisa quando seu paciente chega.',
  },
  medical: {
    reais: 70,
    capacity: 3,
    facilities: ['exam_table', 'sink', 'reception', 'accessible'],
    description:
      'Consultório com maca, pia e mesa de atendimento. Lençol descartável e coleta de resíduos incluídos.',
  },
  meeting: {
    reais: 90,
    capacity: 8,
    facilities: ['screen', 'whiteboard', 'coffee'],
    description: 'Mesa para oito, TV com videoconferência e quadro branco. Café e água à vontade.',
  },
  office: {
    reais: 55,
    capacity: 3,
    facilities: ['reception', 'printer', 'parking'],
    description:
      'Escritório privativo e mobiliado, para trabalhar concentrado ou receber clientes.',
  },
  desks: {
    reais: 15,
    capacity: 1,
    facilities: ['coffee', 'printer', 'kitchen'],
    description:
      'Uma mesa só sua, com monitor e cadeira ergonômica, em ambiente compartilhado e tranquilo.',
  },
  photo: {
    reais: 110,
    capacity: 10,
    facilities: ['lighting', 'changing_room', 'parking'],
    description: 'Fundos de papel, softboxes e camarim. Pé-direito alto e janela com blackout.',
  },
  podcast: {
    reais: 120,
    capacity: 4,
    facilities: ['soundproofing', 'sound_system', 'lighting'],
    description:
      'Sala tratada, com microfones e mesa de som. Traga um cartão de memória e saia com o episódio gravado.',
  },
  movement: {
    reais: 60,
    capacity: 10,
    facilities: ['changing_room', 'sound_system', 'accessible'],
    description:
      'Piso de madeira, espelho e acessórios para aulas individuais ou em pequenos grupos.',
  },
  talks: {
    reais: 180,
    capacity: 40,
    facilities: ['screen', 'sound_system', 'accessible', 'kitchen'],
    description:
      'Quarenta lugares, projetor e microfone sem fio, com copa de apoio para o intervalo.',
  },
  workshop: {
    reais: 50,
    capacity: 12,
    facilities: ['sink', 'kitchen'],
    description: 'Bancada ampla, banquetas e tanque. Pode sujar: a limpeza é por nossa conta.',
  },
};

const hours = (weekdays: number[], open: string, close: string): OpeningHours[] =>
  weekdays.map((weekday) => ({ weekday, open, close }));

/** A listing's full settings. `index` varies its prices, hours and units. */
export function detailsOf(
  [room, title, street, lat, lng]: Listing,
  city: string,
  index: number,
): SpaceChanges {
  const { reais, facilities, ...details } = ROOMS[room];
  const hour = (reais + (index % 3) * 5) * 100;
  const evenings = index % 2 === 0;
  const byShift = index % 5 !== 3;
  const shifts = [
    { name: 'Manhã', start: '08:00', end: '12:00' },
    { name: 'Tarde', start: '13:00', end: '17:30', price: hour * 3.5 },
    ...(evenings ? [{ name: 'Noite', start: '18:00', end: '22:00' }] : []),
  ];
  return {
    ...details,
    title,
    lat,
    lng,
    address: `${street}, ${city}`,
    specialty: SPECIALTY_OF[room],
    facilities: ['wifi', 'air_conditioning', ...facilities],
    instantBook: index % 4 !== 1,
    cleaningMinutes: room === 'desks' ? 0 : 30,
    minHours: room === 'photo' ? 2 : 1,
    closedOnHolidays: index % 3 !== 2,
    openingHours: [
      ...hours([1, 2, 3, 4, 5], '08:00', evenings ? '22:00' : '18:00'),
      ...hours(index % 3 === 1 ? [] : [6], '08:00', '13:00'),
    ],
    priceHour: room === 'talks' ? null : hour,
    priceShift: byShift ? hour * 3 : null,
    priceDay: index % 7 === 2 ? null : hour * (evenings ? 8 : 6),
    shifts: byShift ? shifts : [],
    rates:
      evenings && room !== 'talks'
        ? [{ unit: 'hour', price: hour + 1000, from: '18:00', to: '22:00' }]
        : [],
    longBookingDiscount: index % 3 === 0 ? { fromHours: 3, percent: 10 } : null,
  };
}
