import { fileURLToPath } from 'node:url';
import type { Parts } from '@saleta/backend/context';
import { type Server, createServer } from '@saleta/backend/server';
import { readSettings } from '@saleta/backend/settings';
import { HoldableClock } from './clock';
import { addDevControls } from './controls';
import { TestGateway } from './gateway';
import { Outbox } from './outbox';

export interface DevServer extends Server {
  clock: HoldableClock;
  gateway: TestGateway;
  outbox: Outbox;
}

export const inDevFolder = (path: string): string =>
  fileURLToPath(new URL(`../${path}`, import.meta.url));

const DEV_SETTINGS = {
  AUTH_SECRET: 'a-secret-for-local-development-only',
  SMTP_URL: 'smtp://127.0.0.1:1025',
  MAIL_FROM: 'Saleta <saleta@example.com>',
  MEDIA_DIR: inDevFolder('.data/media'),
  WEB_DIR: inDevFolder('dist'),
  ADDRESS_LIMITS: 'off',
  LOG_LEVEL: 'warn',
};

/** The real server, with a holdable clock, the test-card gateway and an outbox handed in. */
export async function createDevServer(
  env: NodeJS.ProcessEnv & { DATABASE_URL: string },
  parts: Partial<Parts> = {},
): Promise<DevServer> {
  const settings = readSettings({ ...DEV_SETTINGS, ...env });
  const clock = new HoldableClock();
  const outbox = new Outbox();
  const gateway = await TestGateway.connect(settings.DATABASE_URL, clock);
  const server = await createServer(settings, {
    clock,
    gateway,
    mailer: outbox.mailer,
    pusher: outbox.pusher,
    ...parts,
  });
  const dev: DevServer = {
    ...server,
    clock,
    gateway,
    outbox,
    async close() {
      await server.close();
      await gateway.close();
    },
  };
  addDevControls(dev);
  return dev;
}
