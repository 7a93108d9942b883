import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { resolveProjectPath } from './projectRoot';
import { type PhonePlatform, runInTemporaryDirectory, runReactNativeCli } from './toolchain';

interface PackageManifest {
  dependencies?: Record<string, string>;
  codegenConfig?: { name: string; includesGeneratedCode?: boolean };
}

interface CliConfig {
  dependencies: Record<string, { platforms: Record<PhonePlatform, object | null> }>;
}

function readPackageManifest(packageDirectory: string): PackageManifest {
  return JSON.parse(readFileSync(resolveProjectPath(packageDirectory, 'package.json'), 'utf8'));
}

function hasNativeCode(packageName: string): boolean {
  const packageDirectory = resolveProjectPath('node_modules', packageName);
  return (
    existsSync(path.join(packageDirectory, 'android')) ||
    readdirSync(packageDirectory).some(fileName => fileName.endsWith('.podspec'))
  );
}

/** Returns undefined for a library that has no spec or that publishes its generated code. */
function getCodegenSpecName(packageName: string): string | undefined {
  const { codegenConfig } = readPackageManifest(`node_modules/${packageName}`);
  return codegenConfig?.includesGeneratedCode ? undefined : codegenConfig?.name;
}

/** Returns the app's dependencies that contain native code, other than React Native itself. */
export function listNativeLibraries(): string[] {
  const { dependencies = {} } = readPackageManifest('.');
  return Object.keys(dependencies).filter(name => name !== 'react-native' && hasNativeCode(name));
}

export async function findUnlinkedLibraries(
  libraries: string[],
  platform: PhonePlatform,
): Promise<string[]> {
  const config: CliConfig = JSON.parse(await runReactNativeCli(['config']));
  return libraries.filter(library => !config.dependencies[library]?.platforms[platform]);
}

/** Runs codegen and returns the libraries that declare a spec for which it wrote no file. */
export function findLibrariesWithoutCodegenOutput(
  libraries: string[],
  platform: PhonePlatform,
): Promise<string[]> {
  return runInTemporaryDirectory(async outputDirectory => {
    await runReactNativeCli([
      'codegen',
      `--platform=${platform}`,
      `--outputPath=${outputDirectory}`,
    ]);
    const outputPaths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });

    return libraries.filter(library => {
      const specName = getCodegenSpecName(library);
      return (
        specName !== undefined && !outputPaths.some(outputPath => outputPath.includes(specName))
      );
    });
  });
}
