import { exitWith } from '@saleta/backend/commands/exit';
import { migrate } from '@saleta/backend/db/migrate';
import { throwawayDatabase } from '../../dev/server/database';

/** Migrates one database, which every test file then copies. */
export default async function setUp() {
  const template = await throwawayDatabase().catch(exitWith);
  await migrate(template.url);
  process.env.TEMPLATE_DATABASE = template.name;
  return () => template.drop();
}
