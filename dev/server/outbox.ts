import type { Mail, Mailer } from '@saleta/backend/lib/mail';
import type { Push, Pusher } from '@saleta/backend/lib/push';

/** Keeps what would have been mailed or pushed. */
export class Outbox {
  readonly mails: Mail[] = [];
  readonly pushes: Push[] = [];
  onMail: ((mail: Mail) => void) | undefined;

  readonly mailer: Mailer = {
    send: (mail) => {
      this.mails.push(mail);
      this.onMail?.(mail);
      return Promise.resolve();
    },
  };

  readonly pusher: Pusher = {
    send: (pushes) => {
      this.pushes.push(...pushes);
      return Promise.resolve({ deadTokens: [], receipts: {} });
    },
    checkReceipts: () => Promise.resolve([]),
  };
}
