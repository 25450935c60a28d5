import { type Language, type Phrase, say } from '@saleta/core/wording/language';
import type { Tx } from '../../db/client';
import { enqueue } from '../../jobs/queue';
import type { Mail } from '../../lib/mail';

const MAILS = {
  verify: {
    subject: ['Confirm your e-mail for Saleta', 'Confirme seu e-mail no Saleta'],
    text: [
      "Your code is {code}. It works for {minutes} minutes.\n\nIf you didn't ask for it, ignore this message.",
      'Seu código é {code}. Ele vale por {minutes} minutos.\n\nSe você não pediu, ignore esta mensagem.',
    ],
  },
  reset: {
    subject: ['Reset your Saleta password', 'Redefina sua senha do Saleta'],
    text: [
      "Your reset code is {code}. It works once, for {minutes} minutes.\n\nIf you didn't ask for it, ignore this message: your password stays as it is.",
      'Seu código de redefinição é {code}. Ele vale uma vez, por {minutes} minutos.\n\nSe você não pediu, ignore esta mensagem: sua senha continua a mesma.',
    ],
  },
  passwordChanged: {
    subject: ['Your Saleta password was changed', 'Sua senha do Saleta foi alterada'],
    text: [
      "Your password was changed, and your other devices were signed out.\n\nIf it wasn't you, reset your password from the sign-in screen now.",
      'Sua senha foi alterada, e seus outros aparelhos foram desconectados.\n\nSe não foi você, redefina a senha agora na tela de entrada.',
    ],
  },
  emailChanged: {
    subject: ['Your Saleta e-mail was changed', 'Seu e-mail do Saleta foi alterado'],
    text: [
      "Your account now uses {email}.\n\nIf it wasn't you, reply to this message now.",
      'Sua conta agora usa {email}.\n\nSe não foi você, responda a esta mensagem agora.',
    ],
  },
  payoutKeyChanged: {
    subject: ['Your Pix payout key was changed', 'Sua chave Pix de recebimento foi alterada'],
    text: [
      "Your Saleta earnings will now go to the Pix key {key}.\n\nIf it wasn't you, reset your password and reply to this message now.",
      'Seus ganhos no Saleta agora irão para a chave Pix {key}.\n\nSe não foi você, redefina a senha e responda a esta mensagem agora.',
    ],
  },
} as const satisfies Record<string, { subject: Phrase; text: Phrase }>;

type Values = Record<string, string | number>;

export function securityMail(
  kind: keyof typeof MAILS,
  { to, language }: { to: string; language: Language },
  values?: Values,
): Mail {
  return {
    to,
    subject: say(MAILS[kind].subject, language),
    text: say(MAILS[kind].text, language, values),
  };
}

/** Security notices go whatever the user's notification settings say. */
export function queueSecurityNotice(
  tx: Tx,
  kind: keyof typeof MAILS,
  { email, language }: { email: string; language: Language },
  values?: Values,
): Promise<void> {
  return enqueue(tx, 'send-mail', securityMail(kind, { to: email, language }, values));
}
