import type { Logger } from 'pino';
import type { PoolDb } from './db/client';
import type { Clock } from './lib/clock';
import type { PaymentGateway } from './lib/gateway';
import type { Mailer } from './lib/mail';
import type { MediaStore } from './lib/media';
import type { Pusher } from './lib/push';
import type { Tokens } from './lib/tokens';
import type { Settings } from './settings';

/** The outside parts, which an entry point hands in. */
export interface Parts {
  clock: Clock;
  /** With none, paying answers that payments aren't set up. */
  gateway: PaymentGateway | null;
  mailer: Mailer;
  pusher: Pusher;
  media: MediaStore;
  log: Logger;
}

export interface Context extends Parts {
  db: PoolDb;
  settings: Settings;
  tokens: Tokens;
}
