import type { FastifyInstance } from 'fastify';
import { buildApp } from './app';
import type { Context, Parts } from './context';
import { openDatabase } from './db/client';
import { migrate } from './db/migrate';
import { startWorker } from './jobs/worker';
import { systemClock } from './lib/clock';
import { createLog } from './lib/log';
import { smtpMailer } from './lib/mail';
import { diskMedia } from './lib/media';
import { expoPusher } from './lib/push';
import { createTokens } from './lib/tokens';
import type { Settings } from './settings';

export interface Server {
  app: FastifyInstance;
  context: Context;
  /** Finishes the requests and jobs under way, then lets go of the database. */
  close(): Promise<void>;
}

/** Migrates the database, starts the job worker and builds the app, which is not yet listening. */
export async function createServer(
  settings: Settings,
  parts: Partial<Parts> = {},
): Promise<Server> {
  await migrate(settings.DATABASE_URL);
  const context: Context = {
    settings,
    db: openDatabase(settings.DATABASE_URL),
    tokens: createTokens(settings.AUTH_SECRET),
    clock: systemClock,
    gateway: null,
    mailer: smtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
    pusher: expoPusher(settings.EXPO_ACCESS_TOKEN),
    media: diskMedia(settings.MEDIA_DIR),
    log: createLog(settings.LOG_LEVEL),
    ...parts,
  };
  const app = await buildApp(context);
  const stopWorker = await startWorker(context);
  return {
    app,
    context,
    async close() {
      // A kept-alive connection that is busy now would otherwise stay open after its reply.
      const closer = setInterval(() => app.server.closeIdleConnections(), 100);
      await app.close();
      clearInterval(closer);
      await stopWorker();
      await context.db.$client.end();
    },
  };
}
