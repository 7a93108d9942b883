import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

import { PROJECT_ROOT, resolveProjectPath } from './projectRoot';

export const PHONE_PLATFORMS = ['android', 'ios'] as const;
export type PhonePlatform = (typeof PHONE_PLATFORMS)[number];

const HERMES_COMPILER_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const execFileAsync = promisify(execFile);

/** Returns the command's standard output. */
export async function runReactNativeCli(args: string[]): Promise<string> {
  const cliPath = resolveProjectPath('node_modules/react-native/cli.js');
  const { stdout } = await execFileAsync(process.execPath, [cliPath, ...args], {
    cwd: PROJECT_ROOT,
  });
  return stdout;
}

export async function runHermesCompiler(args: string[]): Promise<void> {
  const compilerPath = HERMES_COMPILER_PATHS[process.platform];
  if (compilerPath === undefined) {
    throw new Error(`hermes-compiler has no binary for the platform ${process.platform}`);
  }
  await execFileAsync(
    resolveProjectPath('node_modules/hermes-compiler/hermesc', compilerPath),
    args,
  );
}

export async function runInTemporaryDirectory<Result>(
  callback: (directory: string) => Promise<Result>,
): Promise<Result> {
  const directory = await mkdtemp(path.join(tmpdir(), 'noshwheel-'));
  try {
    return await callback(directory);
  } finally {
    await rm(directory, { recursive: true });
  }
}
