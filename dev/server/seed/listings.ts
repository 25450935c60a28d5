import type { Specialty } from '@saleta/core/contracts/spaces';
import type { HOSTS } from './people';

export type Room =
  | 'therapy'
  | 'medical'
  | 'meeting'
  | 'office'
  | 'desks'
  | 'photo'
  | 'podcast'
  | 'movement'
  | 'talks'
  | 'workshop';

export const SPECIALTY_OF: Record<Room, Specialty> = {
  therapy: 'clinic_room',
  medical: 'clinic_room',
  meeting: 'meeting_room',
  office: 'private_office',
  desks: 'coworking_desk',
  photo: 'studio',
  podcast: 'studio',
  movement: 'studio',
  talks: 'event_room',
  workshop: 'other',
};

export type Listing = [room: Room, title: string, address: string, lat: number, lng: number];

/** Invented spaces on real streets. */
export const LISTINGS: Record<keyof typeof HOSTS, Listing[]> = {
  clinic: [
    ['therapy', 'Sala Ipê · psicoterapia', 'Rua Frei Caneca, 640, Consolação', -23.5541, -46.6529],
    [
      'medical',
      'Sala Jatobá · consultório',
      'Rua Frei Caneca, 640, Consolação',
      -23.5543,
      -46.6531,
    ],
    ['therapy', 'Sala Manacá · família', 'Rua Frei Caneca, 640, Consolação', -23.5545, -46.6533],
    ['medical', 'Sala Cedro · nutrição', 'Rua Cubatão, 420, Paraíso', -23.5752, -46.6437],
    ['movement', 'Sala Aroeira · pilates', 'Rua Cubatão, 420, Paraíso', -23.5754, -46.6435],
    ['meeting', 'Sala Pitanga · grupos', 'Rua Cubatão, 420, Paraíso', -23.5756, -46.6433],
  ],
  saoPaulo: [
    ['meeting', 'Sala de reunião no Centro', 'Rua Líbero Badaró, 293, Sé', -23.5463, -46.6362],
    ['therapy', 'Consultório na Liberdade', 'Rua da Glória, 332, Liberdade', -23.5571, -46.6338],
    ['photo', 'Estúdio com fundo infinito', 'Rua Araújo, 124, República', -23.5449, -46.6452],
    ['office', 'Escritório na Paulista', 'Avenida Paulista, 1471, Bela Vista', -23.5625, -46.6553],
    [
      'desks',
      'Mesa no coworking Pinheiros',
      'Rua dos Pinheiros, 870, Pinheiros',
      -23.5663,
      -46.6852,
    ],
    ['podcast', 'Estúdio de podcast', 'Rua Harmonia, 539, Vila Madalena', -23.5543, -46.6889],
    ['talks', 'Auditório Faria Lima', 'Rua Tabapuã, 1123, Itaim Bibi', -23.5848, -46.6816],
    ['medical', 'Consultório médico em Moema', 'Avenida Jamaris, 100, Moema', -23.6046, -46.6612],
    ['workshop', 'Ateliê para oficinas', 'Rua Barra Funda, 555, Barra Funda', -23.5298, -46.6569],
    ['meeting', 'Sala do conselho Berrini', 'Rua Flórida, 1670, Brooklin', -23.6078, -46.6941],
    ['office', 'Sala para advocacia', 'Rua Itapura, 986, Tatuapé', -23.5478, -46.5659],
    ['desks', 'Mesa silenciosa em Santana', 'Rua Doutor César, 530, Santana', -23.5029, -46.6305],
  ],
  rio: [
    [
      'meeting',
      'Sala com vista para a baía',
      'Praia de Botafogo, 300, Botafogo',
      -22.9445,
      -43.1825,
    ],
    ['therapy', 'Consultório em Ipanema', 'Rua Farme de Amoedo, 75, Ipanema', -22.9845, -43.2009],
    ['medical', 'Consultório em Copacabana', 'Rua Santa Clara, 50, Copacabana', -22.9721, -43.1872],
    ['office', 'Escritório perto do Fórum', 'Avenida Rio Branco, 156, Centro', -22.9068, -43.1773],
    ['desks', 'Mesa no Porto', 'Rua Sacadura Cabral, 120, Saúde', -22.8974, -43.1859],
    ['photo', 'Estúdio de luz natural', 'Rua do Lavradio, 90, Lapa', -22.9107, -43.1832],
    ['movement', 'Sala de ioga e dança', 'Rua Alice, 150, Laranjeiras', -22.9362, -43.1917],
    ['talks', 'Salão para cursos', 'Rua Conde de Bonfim, 344, Tijuca', -22.9243, -43.2327],
    ['podcast', 'Cabine de gravação', 'Rua do Catete, 311, Catete', -22.9306, -43.1776],
  ],
  beloHorizonte: [
    ['therapy', 'Consultório na Savassi', 'Rua Pernambuco, 1000, Savassi', -19.9359, -43.9349],
    [
      'medical',
      'Sala na área hospitalar',
      'Rua dos Otoni, 712, Santa Efigênia',
      -19.9262,
      -43.9264,
    ],
    ['meeting', 'Sala de reunião Lourdes', 'Rua da Bahia, 1900, Lourdes', -19.9311, -43.9395],
    ['desks', 'Mesa com varanda', 'Rua Ceará, 1431, Funcionários', -19.9333, -43.9285],
    ['office', 'Escritório no Centro', 'Avenida Afonso Pena, 867, Centro', -19.9206, -43.9379],
    ['workshop', 'Ateliê de cerâmica', 'Rua Mármore, 240, Santa Tereza', -19.9156, -43.9167],
    ['talks', 'Sala de treinamento', 'Rua Araguari, 358, Barro Preto', -19.9226, -43.9492],
  ],
  manaus: [
    ['meeting', 'Sala Rio Negro', 'Avenida Eduardo Ribeiro, 520, Centro', -3.1329, -60.0243],
    [
      'medical',
      'Consultório em Adrianópolis',
      'Rua Salvador, 440, Adrianópolis',
      -3.1089,
      -60.0121,
    ],
    ['therapy', 'Sala de terapia no Vieiralves', 'Rua Rio Içá, 310, Vieiralves', -3.1036, -60.0205],
    [
      'desks',
      'Mesa no coworking Chapada',
      'Avenida Djalma Batista, 1661, Chapada',
      -3.0985,
      -60.0249,
    ],
    ['photo', 'Estúdio Encontro das Águas', 'Rua Maceió, 618, Adrianópolis', -3.1079, -60.0158],
    ['office', 'Escritório no Aleixo', 'Avenida André Araújo, 97, Aleixo', -3.1062, -60.0075],
  ],
};
