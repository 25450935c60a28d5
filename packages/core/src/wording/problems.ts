import type { ProblemCode } from '../problem';
import { type Language, type Phrase, say } from './language';

const PHRASES: Record<ProblemCode, Phrase> = {
  invalid_input: ['Check what you entered and try again', 'Confira os dados e tente de novo'],
  invalid_code: ['That code is wrong or has expired', 'Esse código está errado ou expirou'],
  not_publishable: [
    'A published space needs a title, a map pin, a photo, opening hours and a price, and a shift price needs a shift',
    'Um espaço publicado precisa de título, pino no mapa, foto, horários e preço, e o preço por turno exige um turno',
  ],
  photo_unreadable: [
    "That file isn't a JPEG, PNG or WebP photo",
    'Esse arquivo não é uma foto JPEG, PNG ou WebP',
  ],
  too_many_photos: ['A space can have up to 15 photos', 'Um espaço pode ter até 15 fotos'],
  too_many_spaces: ['An account can have up to 500 spaces', 'Uma conta pode ter até 500 espaços'],
  unauthenticated: ['Sign in to continue', 'Entre para continuar'],
  wrong_credentials: ['Wrong e-mail or password', 'E-mail ou senha incorretos'],
  wrong_password: ["That isn't your current password", 'Essa não é a sua senha atual'],
  forbidden: ["You can't do that with this account", 'Você não pode fazer isso com esta conta'],
  own_space: ['This is your own space', 'Este espaço é seu'],
  email_unverified: ['Confirm your e-mail address first', 'Confirme seu e-mail primeiro'],
  not_found: [
    "We couldn't find that. It may have been removed",
    'Não encontramos isso. Pode ter sido removido',
  ],
  email_taken: ['That e-mail already has an account', 'Esse e-mail já tem uma conta'],
  slot_taken: ['That time was just taken', 'Esse horário acabou de ser reservado'],
  price_changed: [
    'The amount or the time has changed. Check it again',
    'O valor ou o horário mudou. Confira de novo',
  ],
  legal_outdated: [
    'The terms were updated. Read and accept them again',
    'Os termos foram atualizados. Leia e aceite de novo',
  ],
  invalid_transition: [
    "This booking has changed, so that can't be done now",
    'Esta reserva mudou, e isso não pode mais ser feito',
  ],
  too_many_holds: [
    'You can have 10 unpaid bookings at once, two of them repeating. Pay or cancel one first',
    'Você pode ter 10 reservas não pagas, duas delas recorrentes. Pague ou cancele uma antes',
  ],
  has_future_bookings: ['There are bookings still to come', 'Ainda há reservas futuras'],
  block_over_booking: ['There is a booking in that time', 'Há uma reserva nesse horário'],
  payout_key_needed: [
    'Add a Pix key so that we can pay what you are owed',
    'Cadastre uma chave Pix para receber o que falta',
  ],
  too_large: ['That is too large to send', 'Isso é grande demais para enviar'],
  photo_too_large: [
    'A photo can have up to 15 MB and 64 megapixels',
    'Uma foto pode ter até 15 MB e 64 megapixels',
  ],
  rate_limited: ['Too many tries. Wait a few minutes', 'Muitas tentativas. Aguarde alguns minutos'],
  internal: [
    'Something went wrong on our side. Try again',
    'Algo deu errado do nosso lado. Tente de novo',
  ],
  unavailable: [
    'Saleta is unavailable for a moment. Try again',
    'O Saleta está indisponível no momento. Tente de novo',
  ],
  payments_not_set_up: [
    "Payments aren't set up yet. Nothing was charged",
    'Os pagamentos ainda não estão configurados. Nada foi cobrado',
  ],
  payments_unavailable: [
    "We couldn't reach the payment provider. Try again",
    'Não conseguimos falar com o meio de pagamento. Tente de novo',
  ],
  offline: ["You're offline", 'Você está offline'],
  timeout: ['This is taking too long. Try again', 'Está demorando demais. Tente de novo'],
};

export const problemText = (code: ProblemCode, language: Language): string =>
  say(PHRASES[code], language);
