import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { type DevServer, createDevServer } from './create';
import { DEV_DATABASE, ensureDatabase } from './database';
import { seedOnce } from './seed/seed';

export const { values: flags } = parseArgs({
  options: { lan: { type: 'boolean' }, 'no-seed': { type: 'boolean' }, photos: { type: 'string' } },
});

/** Creates, migrates and seeds the dev database as needed, and starts the server on it. */
export async function launchDevServer(env: NodeJS.ProcessEnv = {}): Promise<DevServer> {
  const server = await createDevServer({
    ...env,
    ...process.env,
    DATABASE_URL: await ensureDatabase(DEV_DATABASE),
  });
  if (!flags['no-seed'])
    await seedOnce(server, flags.photos && resolve(process.env.INIT_CWD ?? '.', flags.photos));
  await server.app.listen({
    host: flags.lan ? '0.0.0.0' : '127.0.0.1',
    port: server.context.settings.PORT,
  });
  return server;
}
