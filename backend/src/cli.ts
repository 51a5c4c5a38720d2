#!/usr/bin/env node
import { fileURLToPath } from 'node:url';

import { Command, InvalidArgumentError, Option } from 'commander';

import { version } from '../../package.json';
import { explain } from './admin/explain';
import { columnsHelp, kinds } from './admin/kinds/kinds';

const webRoot = process.env.MILLWRIGHT_WEB || fileURLToPath(new URL('web', import.meta.url));
const kindNames = kinds.map(({ name }) => name).join(', ');

function portNumber(text: string): number {
  if (!/^\d+$/.test(text) || Number(text) > 65_535)
    throw new InvalidArgumentError('Use a number up to 65535.');
  return Number(text);
}

function decimalMark(text: string): string {
  if (['point', '.'].includes(text)) return '.';
  if (['comma', ','].includes(text)) return ',';
  throw new InvalidArgumentError('Use point or comma.');
}

// Each command is imported when it runs, so that none waits for another's libraries.
const program = new Command('millwright')
  .description('The Millwright server, and the commands that administer it.')
  .version(version)
  .addHelpText(
    'after',
    '\nData lives in the folder MILLWRIGHT_DATA, with the records in PostgreSQL if DATABASE_URL is set.',
  );

program
  .command('serve')
  .description('serve the API and the web app')
  .option('--port <number>', 'the port, or 0 for any free one', portNumber, 3000)
  .option('--host <address>', 'the address to listen on', '127.0.0.1')
  .option('--demo', 'serve a made-up site, kept apart from real data')
  .action(async (options) => (await import('./admin/commands/serve')).serve({ ...options, webRoot }));

program
  .command('import')
  .description('add or update records from CSV or xlsx: all rows or none')
  .argument('<kind>', kindNames)
  .argument('<file>')
  .option('--site <code>', 'the site of rows that name none')
  .option('--dry-run', 'check the file and count the changes, but write nothing')
  .option(
    '--map <theirs=ours>',
    "read the file's column as one of ours; repeatable",
    (one, earlier?: string[]) => [...(earlier ?? []), one],
  )
  .addOption(new Option('--date-order <order>', 'how to read 01/02/2027').choices(['dmy', 'mdy']))
  .option('--decimal-mark <mark>', 'how to read 1.234 or 1,234: point or comma', decimalMark)
  .option('--encoding <name>', 'for text that is not Unicode or Windows-1252, such as windows-1250')
  .option('--sheet <name>', "the workbook's sheet, if several could be meant")
  .addHelpText('after', columnsHelp)
  .action(async (kind, file, options) =>
    (await import('./admin/commands/import')).runImport(kind, file, options),
  );

program
  .command('export')
  .description("write records as CSV on standard output, with the import's columns")
  .argument('<kind>', kindNames)
  .option('--site <code>', 'only this site')
  .option('--output <file>', 'write to a .csv or .xlsx file instead')
  .action(async (kind, options) => (await import('./admin/commands/export')).runExport(kind, options));

program
  .command('password')
  .description("set a password from a prompt or standard input, and end that user's sign-ins")
  .argument('<email>')
  .action(async (email) => (await import('./admin/commands/password')).runPassword(email));

program
  .command('labels')
  .description('write a printable sheet of QR labels for assets, meters and parts')
  .argument('<file>', 'ending in .pdf or .html')
  .option('--site <code>', 'only this site')
  .action(async (file, options) => (await import('./admin/commands/labels')).runLabels(file, options));

program
  .command('backup')
  .description('copy all records and attachments to a file, even while serving')
  .argument('<file>')
  .action(async (file) => (await import('./admin/commands/backup')).runBackup(file));

program
  .command('restore')
  .description('load a backup into an empty store')
  .argument('<file>')
  .action(async (file) => (await import('./admin/commands/restore')).runRestore(file));

function fail(error: unknown): never {
  // A reader such as `head` that has seen enough is no failure.
  if ((error as NodeJS.ErrnoException).code === 'EPIPE') process.exit(0);
  console.error(`millwright: ${explain(error)}`);
  process.exit(1);
}

process.on('uncaughtException', fail);
await program.parseAsync().catch(fail);
