import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { exitWith } from '@saleta/backend/commands/exit';
import closeWithGrace from 'close-with-grace';
import { inDevFolder } from './create';
import { flags, launchDevServer } from './launch';
import { LOGINS, PASSWORD } from './seed/people';
import { TEST_CARDS } from './test-cards';

const lanAddress = (): string | undefined =>
  Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;

const host = (flags.lan && lanAddress()) || 'localhost';
const appPort = process.env.APP_PORT ?? '8081';
const origins = [host, 'localhost', '127.0.0.1'].map((name) => `http://${name}:${appPort}`);

const server = await launchDevServer({ CORS_ORIGINS: origins.join() }).catch(exitWith);
const apiUrl = `http://${host}:${server.context.settings.PORT}`;
server.outbox.onMail = ({ to, text }) => console.log(`Mail to ${to}: ${text.split('\n')[0]}`);

const expo = spawn(
  process.execPath,
  [createRequire(import.meta.url).resolve('expo/bin/cli'), 'start', '--port', appPort],
  {
    cwd: inDevFolder('.'),
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      ...process.env,
      SALETA_API_URL: apiUrl,
    },
  },
);

const shutdown = closeWithGrace({ logger: false }, async ({ err }) => {
  if (err) console.error(err);
  expo.removeAllListeners('exit').kill();
  await server.close();
});
expo.on('exit', () => shutdown.close());

console.log(`
  Saleta     http://${host}:${appPort}   (the first load takes a minute to bundle)
  API docs   ${apiUrl}/docs${flags.lan ? `\n  Expo Go    exp://${host}:${appPort}` : ''}

  Guest      ${LOGINS.guest}   ${PASSWORD}
  Host       ${LOGINS.host}    ${PASSWORD}
  Test card  ${TEST_CARDS.charged}

  Mailed codes are printed here. Ctrl-C stops everything.
`);
