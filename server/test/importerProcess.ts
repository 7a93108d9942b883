import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { text } from 'node:stream/consumers';

import { BASE_SETTINGS } from './entryPointProcess';

const IMPORTER_PATH = path.join(__dirname, '../src/importer/main.ts');

export function spawnImporter(args: string[], environment: Record<string, string>) {
  return spawn(process.execPath, ['--import=tsx', IMPORTER_PATH, ...args], {
    env: { ...process.env, ...BASE_SETTINGS, ...environment },
  });
}

export async function runImporter(args: string[], environment: Record<string, string>) {
  const importer = spawnImporter(args, environment);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(importer.stdout),
    text(importer.stderr),
    once(importer, 'exit'),
  ]);
  return { stdout, errorLines: stderr.split('\n').filter(Boolean), exitCode };
}
