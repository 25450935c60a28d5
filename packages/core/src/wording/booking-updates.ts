import type { Step } from '../booking/status';
import type { BookingUpdate } from '../contracts/chat';
import { formatMoney } from '../money';
import { formatDate } from './dates';
import { type Language, type Phrase, say } from './language';

const HEADLINES: Record<Step | 'hostCancel', Phrase> = {
  request: ['Booking requested', 'Reserva solicitada'],
  hold: ['Time held, awaiting payment', 'Horário separado, aguardando pagamento'],
  accept: ['Request accepted', 'Solicitação aceita'],
  decline: ['Request declined', 'Solicitação recusada'],
  pay: ['Booking confirmed', 'Reserva confirmada'],
  cancel: ['Booking cancelled by the guest', 'Reserva cancelada pelo cliente'],
  hostCancel: ['Booking cancelled by the host', 'Reserva cancelada pelo anfitrião'],
  expire: ['Booking expired', 'Reserva expirada'],
  complete: ['Booking completed', 'Reserva concluída'],
};

const DETAILS = {
  series: ['{count} dates from {when}', '{count} datas a partir de {when}'],
  payNow: ['Payment is due in 15 minutes.', 'O pagamento deve ser feito em 15 minutos.'],
  refund: ['Refund: {amount}.', 'Reembolso: {amount}.'],
  reason: ['Reason: {reason}', 'Motivo: {reason}'],
} as const;

export function updateHeadline(
  { step, actor }: Pick<BookingUpdate, 'step' | 'actor'>,
  language: Language,
): string {
  return say(HEADLINES[step === 'cancel' && actor === 'host' ? 'hostCancel' : step], language);
}

/** A status change in words: the same in the thread, the push and the e-mail. */
export function updateText(update: BookingUpdate, language: Language): string {
  const { count, refund, reason } = update;
  const when = `${formatDate(update.date, 'short', language)}, ${update.localTime}–${update.localEndTime}`;
  return [
    `${updateHeadline(update, language)}: ${count > 1 ? say(DETAILS.series, language, { count, when }) : when}.`,
    update.step === 'accept' && say(DETAILS.payNow, language),
    refund > 0 && say(DETAILS.refund, language, { amount: formatMoney(refund, language) }),
    reason && say(DETAILS.reason, language, { reason }),
  ]
    .filter(Boolean)
    .join(' ');
}
