import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createDevServer } from '../../dev/server/create';
import { throwawayDatabase } from '../../dev/server/database';
import { Client } from './client';

/** The dev server on a loopback port, with a database of its own unless `env` names one. */
export async function startServer(env = {}, parts = {}) {
  const database = env.DATABASE_URL ? null : await throwawayDatabase(process.env.TEMPLATE_DATABASE);
  const mediaDir = await mkdtemp(join(tmpdir(), 'saleta-media-'));
  const server = await createDevServer(
    {
      DATABASE_URL: database?.url,
      MEDIA_DIR: mediaDir,
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
      ...env,
    },
    parts,
  );
  const origin = await server.app.listen({ host: '127.0.0.1', port: 0 });
  return {
    ...server,
    origin,
    mediaDir,
    databaseUrl: server.context.settings.DATABASE_URL,
    visitor: new Client(origin),
    query: async (text, values) => (await server.context.db.$client.query(text, values)).rows,
    async stop() {
      await server.close();
      await database?.drop();
      await rm(mediaDir, { recursive: true });
    },
  };
}
