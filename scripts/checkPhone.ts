/** Runs the steps of a release build that need neither Xcode nor the Android SDK. */
import {
  findLibrariesWithoutCodegenOutput,
  findUnlinkedLibraries,
  listNativeLibraries,
} from './nativeLibraries';
import { buildReleaseBundle, BYTECODE_TARGET_BYTES, findForbiddenModules } from './releaseBundle';
import { PHONE_PLATFORMS, type PhonePlatform } from './toolchain';

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

function reportCheck(description: string, violations: string[]): void {
  if (violations.length === 0) {
    console.log(`  pass  ${description}`);
  } else {
    console.error(`  FAIL  ${description}: ${violations.join(', ')}`);
    process.exitCode = 1;
  }
}

async function checkPlatform(platform: PhonePlatform): Promise<void> {
  console.log(platform);

  const libraries = listNativeLibraries();
  reportCheck(
    `autolinking finds all ${libraries.length} native libraries`,
    await findUnlinkedLibraries(libraries, platform),
  );
  reportCheck(
    'codegen generates every spec',
    await findLibrariesWithoutCodegenOutput(libraries, platform),
  );

  const { modulePaths, bytecodeSizeBytes } = await buildReleaseBundle(platform);
  reportCheck(
    `none of ${modulePaths.length} bundled modules is from dev/, server/ or react-native-web`,
    findForbiddenModules(modulePaths),
  );

  const size = formatMegabytes(bytecodeSizeBytes);
  console.log(
    `  size  ${size} of Hermes bytecode (target ${formatMegabytes(BYTECODE_TARGET_BYTES)})`,
  );
}

async function main(): Promise<void> {
  for (const platform of PHONE_PLATFORMS) {
    await checkPlatform(platform);
  }
}

main();
