import { exitWith } from '@saleta/backend/commands/exit';
import closeWithGrace from 'close-with-grace';
import { launchDevServer } from './launch';

const server = await launchDevServer().catch(exitWith);
closeWithGrace({ logger: false }, async ({ err }) => {
  if (err) console.error(err);
  await server.close();
});
console.log(`Saleta's dev server is listening at ${server.app.listeningOrigin}`);
