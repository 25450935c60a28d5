import closeWithGrace from 'close-with-grace';
import { exitWith } from './commands/exit';
import type { Parts } from './context';
import { createServer } from './server';
import { readSettings } from './settings';

/** Runs Saleta from the environment's settings until a signal stops it. */
export async function start(parts: Partial<Parts> = {}): Promise<void> {
  try {
    const settings = readSettings(process.env);
    const server = await createServer(settings, parts);
    const { log, gateway } = server.context;
    closeWithGrace({ delay: 25_000, logger: log }, async ({ err }) => {
      if (err) log.error({ err }, 'Stopping after an uncaught error');
      await server.close();
    });
    await server.app.listen({ host: settings.HOST, port: settings.PORT });
    if (!gateway) log.warn('No payment gateway was handed in, so no booking can be paid');
  } catch (error) {
    exitWith(error);
  }
}
