import { parseArgs } from 'node:util';

import { SingleBar } from 'cli-progress';

import { importCatalog, type ImportCounts } from './importCatalog';
import { loadEnvironment, parseSettings } from '../settings';

const USAGE = 'usage: npm run catalog:import -- [--replace] FILE.osm.pbf...';

function printCounts(counts: ImportCounts): void {
  console.log(`Imported:           ${counts.importedCount}`);
  console.log(`  without hours:    ${counts.withoutHoursCount}`);
  console.log(`  unreadable hours: ${counts.unreadableHoursCount}`);
  console.log(`Skipped:            ${counts.skippedCount}`);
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

  const { databaseUrl } = parseSettings(loadEnvironment());
  if (!databaseUrl) {
    throw new Error('DATABASE_URL is required; see server/.env.example');
  }

  // npm runs a script in the project's root, and a relative path is meant from the shell's directory.
  process.chdir(process.env.INIT_CWD ?? '.');

  const progressBar = new SingleBar({
    format: '{bar} {percentage}% {step}',
    clearOnComplete: true,
  });
  progressBar.start(1, 0, { step: 'preparing the database' });
  const counts = await importCatalog({
    databaseUrl,
    filePaths,
    shouldReplace: values.replace,
    now: new Date(),
    onProgress: (step, fraction) => progressBar.update(fraction, { step }),
  }).finally(() => progressBar.stop());
  printCounts(counts);
}

// opening_hours evaluates in the process's time zone, whose clock changes would shift its times.
process.env.TZ = 'UTC';

runImport().catch((error: NodeJS.ErrnoException) => {
  // A refused connection to a host with several addresses has a code and no message.
  const [firstLine] = error.message.split('\n');
  console.error(`Import failed: ${firstLine || error.code}`);
  process.exitCode = 1;
});
