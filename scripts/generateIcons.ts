/** Renders the app icons and launch images of both platforms from the SVG files in assets/images. */
import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import sharp, { type Sharp } from 'sharp';

import { resolveProjectPath } from './projectRoot';

const WHEEL_SVG = resolveProjectPath('assets/images/wheel.svg');
const MONOCHROME_WHEEL_SVG = resolveProjectPath('assets/images/wheel-monochrome.svg');
const ANDROID_RESOURCES = resolveProjectPath('android/app/src/main/res');
const IOS_ASSET_CATALOG = resolveProjectPath('ios/Noshwheel/Images.xcassets');

const BACKGROUND_COLOR = '#3F1569';
const ANDROID_DENSITY_SCALES = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };
const IOS_SCALES = [2, 3];

/** Sizes are in density-independent pixels. */
interface ImageSpec {
  svgPath: string;
  canvasSize: number;
  wheelSize: number;
}

const LAUNCH_WHEEL_SIZE = 176;

const ANDROID_IMAGES: Record<string, ImageSpec> = {
  // Android 7 shows this icon without a mask.
  'mipmap/ic_launcher': { svgPath: WHEEL_SVG, canvasSize: 48, wheelSize: 44 },
  // An adaptive icon's layers are 108 dp wide, and every mask keeps the central 66 dp.
  'mipmap/ic_launcher_foreground': { svgPath: WHEEL_SVG, canvasSize: 108, wheelSize: 60 },
  'mipmap/ic_launcher_monochrome': {
    svgPath: MONOCHROME_WHEEL_SVG,
    canvasSize: 108,
    wheelSize: 52,
  },
  // A splash screen icon is 288 dp wide, and the system keeps the central 192 dp.
  'drawable/launch_wheel': { svgPath: WHEEL_SVG, canvasSize: 288, wheelSize: LAUNCH_WHEEL_SIZE },
};

const IOS_ICON: ImageSpec = { svgPath: WHEEL_SVG, canvasSize: 1024, wheelSize: 864 };
const IOS_LAUNCH_IMAGE: ImageSpec = {
  svgPath: WHEEL_SVG,
  canvasSize: LAUNCH_WHEEL_SIZE,
  wheelSize: LAUNCH_WHEEL_SIZE,
};

function renderImage(spec: ImageSpec, scale: number, background = 'transparent'): Sharp {
  const margin = ((spec.canvasSize - spec.wheelSize) / 2) * scale;
  return sharp(spec.svgPath)
    .resize(spec.wheelSize * scale)
    .extend({ top: margin, right: margin, bottom: margin, left: margin, background });
}

async function writePng(image: Sharp, outputPath: string): Promise<void> {
  await mkdir(path.dirname(outputPath), { recursive: true });
  await image.png({ compressionLevel: 9 }).toFile(outputPath);
}

async function generateAndroidImages(): Promise<void> {
  for (const [resourceName, spec] of Object.entries(ANDROID_IMAGES)) {
    const [resourceType, fileName] = resourceName.split('/');
    for (const [density, scale] of Object.entries(ANDROID_DENSITY_SCALES)) {
      const outputPath = `${ANDROID_RESOURCES}/${resourceType}-${density}/${fileName}.png`;
      await writePng(renderImage(spec, scale), outputPath);
    }
  }
}

async function generateIosImages(): Promise<void> {
  // Xcode derives every other icon size. The App Store rejects an icon with an alpha channel.
  const icon = renderImage(IOS_ICON, 1, BACKGROUND_COLOR).flatten({ background: BACKGROUND_COLOR });
  await writePng(icon, `${IOS_ASSET_CATALOG}/AppIcon.appiconset/AppIcon.png`);

  for (const scale of IOS_SCALES) {
    const outputPath = `${IOS_ASSET_CATALOG}/LaunchWheel.imageset/LaunchWheel@${scale}x.png`;
    await writePng(renderImage(IOS_LAUNCH_IMAGE, scale), outputPath);
  }
}

async function main(): Promise<void> {
  await generateAndroidImages();
  await generateIosImages();
}

main();
