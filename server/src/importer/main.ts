import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import { importCatalog } from './importCatalog';
import { readRecords } from './readRecords';
import { formatSummary } from './summary';
import { readDatabaseUrl, reportFailure } from '../sources/catalog/command';

const USAGE = 'usage: npm run catalog:import -- [--replace] FILE.osm.pbf... [FILE.parquet...]';

/** Creates a directory that is removed when the process exits, also after Ctrl-C. */
function createTemporaryDirectory(): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'noshwheel-import-'));
  process.on('exit', () => rmSync(directory, { recursive: true }));
  process.on('SIGINT', () => process.exit(1));
  process.on('SIGTERM', () => process.exit(1));
  return directory;
}

function printStep(description: string): void {
  if (process.stderr.isTTY) {
    process.stderr.write(`${description}\n`);
  }
}

async function runImport(): Promise<void> {
  const { values, positionals: filePaths } = parseArgs({
    options: { replace: { type: 'boolean', default: false }, help: { type: 'boolean' } },
    allowPositionals: true,
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  if (filePaths.length === 0) {
    throw new Error(`no file given; ${USAGE}`);
  }

  const databaseUrl = readDatabaseUrl();

  // npm runs a script in the project's root, and a relative path is meant from the shell's directory.
  process.chdir(process.env.INIT_CWD ?? '.');

  const options = {
    databaseUrl,
    shouldReplace: values.replace,
    now: new Date(),
    temporaryDirectory: createTemporaryDirectory(),
    onStep: printStep,
  };
  const counts = await importCatalog(readRecords(filePaths, options), options);
  console.log(formatSummary(counts));
}

runImport().catch(error => reportFailure('Import', error));
