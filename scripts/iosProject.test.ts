import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { parse as parseXcodeProject } from '@bacons/xcode/json';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { parse as parsePlist } from 'plist';
import sharp from 'sharp';

import appConfig from '../app.json';
import { resolveProjectPath } from './projectRoot';

const ASSET_CATALOG = 'Noshwheel/Images.xcassets';

function readText(filePath) {
  return readFileSync(resolveProjectPath('ios', filePath), 'utf8');
}

function expectFilesToExist(filePaths) {
  expect(filePaths).not.toHaveLength(0);
  expect(filePaths.filter(filePath => !existsSync(resolveProjectPath('ios', filePath)))).toEqual(
    [],
  );
}

function listAssetPaths(directory) {
  const fileNames = readdirSync(resolveProjectPath('assets', directory));
  return fileNames.map(fileName => `../assets/${directory}/${fileName}`);
}

it.each([
  'Noshwheel/Info.plist',
  'Noshwheel/PrivacyInfo.xcprivacy',
  'Noshwheel/LaunchScreen.storyboard',
  'Noshwheel.xcodeproj/xcshareddata/xcschemes/Noshwheel.xcscheme',
])('%s is well-formed', xmlPath => {
  expect(XMLValidator.validate(readText(xmlPath))).toBe(true);
});

it('starts the component that index.js registers', () => {
  expect(readText('Noshwheel/SceneDelegate.swift')).toContain(
    `withModuleName: "${appConfig.name}"`,
  );
});

describe('Xcode project', () => {
  const { objects } = parseXcodeProject(readText('Noshwheel.xcodeproj/project.pbxproj'));

  function listBuildPhasePaths(phaseType) {
    const phase = Object.values(objects).find(object => object.isa === phaseType);
    return phase.files.map(buildFileId => objects[objects[buildFileId].fileRef].path);
  }

  it('defines every object that it references', () => {
    const referencedIds = JSON.stringify(objects).match(/\b[0-9A-F]{24}\b/g);

    expect(referencedIds.filter(id => !(id in objects))).toEqual([]);
  });

  it('compiles exactly the Swift files in the app directory', () => {
    const expectedPaths = readdirSync(resolveProjectPath('ios/Noshwheel'))
      .filter(fileName => fileName.endsWith('.swift'))
      .map(fileName => `Noshwheel/${fileName}`);

    expect(listBuildPhasePaths('PBXSourcesBuildPhase').sort()).toEqual(expectedPaths.sort());
  });

  it('copies only existing resources', () => {
    expectFilesToExist(listBuildPhasePaths('PBXResourcesBuildPhase'));
  });

  it.each([
    ...listAssetPaths('fonts'),
    ...listAssetPaths('sounds'),
    'Noshwheel/PrivacyInfo.xcprivacy',
  ])('copies %s into the app', resourcePath => {
    expect(listBuildPhasePaths('PBXResourcesBuildPhase')).toContain(resourcePath);
  });

  it('has the version of app.json in Debug and Release', () => {
    const versions = Object.values(objects).flatMap(
      object => object.buildSettings?.MARKETING_VERSION ?? [],
    );

    expect(versions).toEqual([appConfig.version, appConfig.version]);
  });
});

describe('Info.plist', () => {
  const infoPlist = parsePlist(readText('Noshwheel/Info.plist'));

  it('registers exactly the fonts in assets/fonts', () => {
    const expectedFileNames = listAssetPaths('fonts')
      .filter(assetPath => assetPath.endsWith('.ttf'))
      .map(assetPath => path.basename(assetPath));

    expect(infoPlist.UIAppFonts.toSorted()).toEqual(expectedFileNames.sort());
  });

  it('names an existing scene delegate', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
    const [{ UISceneDelegateClassName }] =
      UISceneConfigurations.UIWindowSceneSessionRoleApplication;
    const className = UISceneDelegateClassName.replace('$(PRODUCT_MODULE_NAME).', '');

    expect(readText(`Noshwheel/${className}.swift`)).toContain(`class ${className}:`);
  });

  it.each(['NSLocationWhenInUseUsageDescription', 'NSLocationAlwaysAndWhenInUseUsageDescription'])(
    'states a purpose in %s',
    key => {
      expect(infoPlist[key]).toContain('restaurants');
    },
  );

  it('has the photo purpose that the App Store requires, since react-native-fs links Photos', () => {
    expect(infoPlist.NSPhotoLibraryUsageDescription).toContain('photos');
  });

  it('lets the app ask whether the device can call', () => {
    expect(infoPlist.LSApplicationQueriesSchemes).toEqual(['tel']);
  });

  it('lets the navigation stack set the status bar style', () => {
    expect(infoPlist.UIViewControllerBasedStatusBarAppearance).toBe(true);
  });

  it('keeps App Transport Security enabled', () => {
    expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
  });
});

describe('privacy manifest', () => {
  const { NSPrivacyCollectedDataTypes } = parsePlist(readText('Noshwheel/PrivacyInfo.xcprivacy'));

  it.each(['PreciseLocation', 'CoarseLocation', 'CrashData'])(
    'declares %s as unlinked and not used for tracking',
    dataType => {
      expect(NSPrivacyCollectedDataTypes).toContainEqual(
        expect.objectContaining({
          NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${dataType}`,
          NSPrivacyCollectedDataTypeLinked: false,
          NSPrivacyCollectedDataTypeTracking: false,
        }),
      );
    },
  );
});

describe('asset catalog', () => {
  it.each(['AppIcon.appiconset', 'LaunchWheel.imageset'])('has every image of %s', imageSet => {
    const { images } = JSON.parse(readText(`${ASSET_CATALOG}/${imageSet}/Contents.json`));

    expectFilesToExist(images.map(image => `${ASSET_CATALOG}/${imageSet}/${image.filename}`));
  });

  it('has the image and the color of the launch screen', () => {
    const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
    const { resources } = parser.parse(readText('Noshwheel/LaunchScreen.storyboard')).document;

    expectFilesToExist([
      `${ASSET_CATALOG}/${resources.image.name}.imageset`,
      `${ASSET_CATALOG}/${resources.namedColor.name}.colorset`,
    ]);
  });

  it('has a 1024 px app icon without an alpha channel', async () => {
    const iconPath = resolveProjectPath('ios', ASSET_CATALOG, 'AppIcon.appiconset/AppIcon.png');

    expect(await sharp(iconPath).metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });
});
