import { readFile } from 'node:fs/promises';
import { id, line } from '@saleta/core/contracts/fields';
import { LEGAL_KINDS, type LegalKind, legalVersion } from '@saleta/core/contracts/legal';
import { formatMoney, parseMoney } from '@saleta/core/money';
import { fieldText, reportIssue } from '@saleta/core/wording/field-problems';
import { Argument, Command, InvalidArgumentError } from 'commander';
import type { z } from 'zod';
import { type PoolDb, openDatabase } from '../db/client';
import { migrate } from '../db/migrate';
import { owedReport, recordPayout } from '../services/earnings/payouts';
import { publishLegalDoc } from '../services/legal/legal';
import { importCnefe } from '../services/places/cnefe-import';
import { OperatorError, readDatabaseUrl } from '../settings';
import { exitWith } from './exit';

async function withDatabase(work: (db: PoolDb) => Promise<string>): Promise<void> {
  const url = readDatabaseUrl(process.env);
  await migrate(url);
  const db = openDatabase(url);
  console.log(await work(db));
  await db.$client.end();
}

function checkedBy(schema: z.ZodType<string>): (typed: string) => string {
  return (typed) => {
    const result = schema.safeParse(typed, { error: reportIssue });
    if (result.success) return result.data;
    throw new InvalidArgumentError(fieldText(result.error.issues[0]?.message ?? 'invalid', 'en'));
  };
}

function centsOf(typed: string): number {
  const reading = parseMoney(typed);
  if ('problem' in reading) throw new InvalidArgumentError(fieldText(reading.problem, 'en'));
  return reading.cents;
}

async function readMarkdown(path: string): Promise<string> {
  const markdown = new TextDecoder()
    .decode(await readFile(path))
    .replace(/\r\n?/g, '\n')
    .normalize()
    .trim();
  if (!markdown || /[\0\uFFFD]/.test(markdown))
    throw new OperatorError(`${path} is empty or not UTF-8 text. Save it as UTF-8.`);
  return markdown;
}

const program = new Command('npm run operator --').description(
  'Operator commands. They need DATABASE_URL.',
);

program
  .command('migrate')
  .description('bring the database up to date')
  .action(() => withDatabase(() => Promise.resolve('The database is up to date.')));

program
  .command('payouts-owed')
  .description('list what each host is owed, with her Pix key, as CSV')
  .action(() => withDatabase(owedReport));

program
  .command('record-payout')
  .description('record a transfer made to a host, once per reference')
  .requiredOption('--host <id>', 'the id that payouts-owed lists', checkedBy(id))
  .requiredOption('--amount <reais>', 'such as 1.250,50', centsOf)
  .requiredOption(
    '--reference <text>',
    "the bank's id for the transfer",
    checkedBy(line(100).min(1).toUpperCase()),
  )
  .action(({ host, amount, reference }: { host: string; amount: number; reference: string }) =>
    withDatabase(async (db) => {
      const { repeated, balance } = await recordPayout(db, {
        hostId: host,
        amount,
        reference,
        paidAt: new Date(),
      });
      return `${repeated ? 'Already recorded' : 'Recorded'}: ${formatMoney(amount, 'pt-BR')}. Still owed: ${formatMoney(balance, 'pt-BR')}.`;
    }),
  );

program
  .command('publish-legal')
  .description('publish a new version of a legal text')
  .addArgument(new Argument('<kind>').choices(LEGAL_KINDS))
  .argument('<version>', 'such as 1.1', checkedBy(legalVersion))
  .requiredOption('--pt <file>', 'the Portuguese text, in Markdown')
  .requiredOption('--en <file>', 'the English text, in Markdown')
  .action((kind: LegalKind, version: string, files: { pt: string; en: string }) =>
    withDatabase(async (db) => {
      const bodies = { en: await readMarkdown(files.en), 'pt-BR': await readMarkdown(files.pt) };
      await publishLegalDoc(db, { kind, version, bodies, publishedAt: new Date() });
      return `Published ${kind} ${version}.`;
    }),
  );

program
  .command('import-addresses')
  .description("import IBGE's CNEFE address files; safe to run again")
  .argument('<files...>', '.zip as published, .csv or .csv.gz')
  .action((files: string[]) =>
    withDatabase(async (db) => {
      const results: string[] = [];
      for (const file of files) {
        const { imported, skipped } = await importCnefe(db, file, (rows) =>
          console.error(`${file}: ${rows} rows`),
        );
        results.push(
          `${file}: imported ${imported} addresses, skipped ${skipped} with no street or position.`,
        );
      }
      return results.join('\n');
    }),
  );

await program.parseAsync().catch(exitWith);
