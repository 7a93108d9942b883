import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';

import { PROJECT_ROOT } from './projectRoot';
import {
  type PhonePlatform,
  runHermesCompiler,
  runInTemporaryDirectory,
  runReactNativeCli,
} from './toolchain';

export const BYTECODE_TARGET_BYTES = 7_000_000;

const FORBIDDEN_MODULE_PATTERNS = [/^dev\//, /^server\//, /(^|\/)node_modules\/react-native-web\//];

export interface ReleaseBundle {
  /** Relative to the project root, with forward slashes. */
  modulePaths: string[];
  bytecodeSizeBytes: number;
}

async function readModulePaths(sourceMapPath: string): Promise<string[]> {
  const sourceMap: { sources: string[] } = JSON.parse(await readFile(sourceMapPath, 'utf8'));
  return sourceMap.sources.map(source =>
    path.relative(PROJECT_ROOT, source).replaceAll(path.sep, '/'),
  );
}

/** Bundles index.js and compiles it to Hermes bytecode, with the flags of a native release build. */
export function buildReleaseBundle(platform: PhonePlatform): Promise<ReleaseBundle> {
  return runInTemporaryDirectory(async outputDirectory => {
    const bundlePath = path.join(outputDirectory, 'index.bundle');
    const sourceMapPath = `${bundlePath}.map`;
    const bytecodePath = `${bundlePath}.hbc`;

    await runReactNativeCli([
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ]);
    await runHermesCompiler([
      '-emit-binary',
      '-O',
      '-w',
      '-output-source-map',
      `-out=${bytecodePath}`,
      bundlePath,
    ]);

    const { size } = await stat(bytecodePath);
    return { modulePaths: await readModulePaths(sourceMapPath), bytecodeSizeBytes: size };
  });
}

export async function measureBytecodeSizeBytes(platform: PhonePlatform): Promise<number> {
  const { bytecodeSizeBytes } = await buildReleaseBundle(platform);
  return bytecodeSizeBytes;
}

/** Returns the modules that must not ship: development tools, server code and the web renderer. */
export function findForbiddenModules(modulePaths: string[]): string[] {
  return modulePaths.filter(modulePath =>
    FORBIDDEN_MODULE_PATTERNS.some(pattern => pattern.test(modulePath)),
  );
}
