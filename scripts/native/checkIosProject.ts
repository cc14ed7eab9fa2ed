import path from 'node:path';
import { parse as parsePlist } from 'plist';
import {
  APP_ID,
  APP_NAME,
  APP_VERSION,
  IOS_DIRECTORY,
  URL_SCHEME,
} from './appIdentity';
import {
  requireEqual,
  requireFile,
  requireText,
  requireThat,
  type Assertion,
} from './assertion';
import { findCaptures, listFiles, readText } from './projectFiles';
import {
  parseStringsFile,
  readXcodeTarget,
  type XcodeTarget,
} from './xcodeFiles';

type InfoPlist = Record<string, any>;

const SOURCE_PATTERN = /\.(swift|m|mm)$/;

/** Build settings refer to these files; they are not copied as resources. */
const SETTINGS_FILE_PATTERN = /(\/Info\.plist|\.entitlements|\.h)$/;

const ASSET_CATALOG = `${IOS_DIRECTORY}/Images.xcassets`;

const listFontPaths = () =>
  listFiles('src/assets/fonts').filter(filePath => filePath.endsWith('.ttf'));

const checkTargetMembership = (target: XcodeTarget): Assertion[] => {
  const filePaths = listFiles(IOS_DIRECTORY).filter(
    filePath =>
      !filePath.startsWith(ASSET_CATALOG) &&
      !SETTINGS_FILE_PATTERN.test(filePath),
  );
  return [
    ...[...filePaths, ASSET_CATALOG, ...listFontPaths()].map(filePath => {
      const [phaseName, phasePaths] = SOURCE_PATTERN.test(filePath)
        ? ['Sources', target.sourcePaths]
        : ['Resources', target.resourcePaths];
      return requireThat(
        phasePaths.includes(filePath),
        `${filePath} must be in the iOS target's ${phaseName} phase`,
      );
    }),
    ...[...target.sourcePaths, ...target.resourcePaths].map(requireFile),
  ];
};

const checkBuildSettings = (target: XcodeTarget): Assertion[] =>
  target.configurations.flatMap(({ name, getSetting }) => [
    ...Object.entries({
      MARKETING_VERSION: APP_VERSION,
      PRODUCT_BUNDLE_IDENTIFIER: APP_ID,
      PRODUCT_NAME: APP_NAME,
    }).map(([key, expected]) =>
      requireEqual(`${key} (${name})`, getSetting(key), expected),
    ),
    requireFile(`ios/${getSetting('CODE_SIGN_ENTITLEMENTS')}`),
    requireFile(`ios/${getSetting('INFOPLIST_FILE')}`),
  ]);

const checkLocalizations = (infoPlist: InfoPlist): Assertion[] => {
  const expectedKeys = Object.keys(infoPlist)
    .filter(key => /^CFBundleDisplayName$|UsageDescription$/.test(key))
    .sort();
  return infoPlist.CFBundleLocalizations.map((locale: string) => {
    const filePath = `${IOS_DIRECTORY}/${locale}.lproj/InfoPlist.strings`;
    const keys = Object.keys(parseStringsFile(readText(filePath))).sort();
    return requireEqual(`The keys of ${filePath}`, keys, expectedKeys);
  });
};

const checkSceneDelegate = (infoPlist: InfoPlist): Assertion => {
  const [scene] =
    infoPlist.UIApplicationSceneManifest.UISceneConfigurations
      .UIWindowSceneSessionRoleApplication;
  const className = scene.UISceneDelegateClassName.split('.').pop();
  return requireText(
    `${IOS_DIRECTORY}/${className}.swift`,
    `class ${className}:`,
  );
};

const checkAssets = (): Assertion[] => {
  const imagePaths = listFiles(ASSET_CATALOG)
    .filter(filePath => filePath.endsWith('Contents.json'))
    .flatMap(filePath =>
      findCaptures(readText(filePath), /"filename"\s*:\s*"(.+?)"/g).map(
        fileName => `${path.posix.dirname(filePath)}/${fileName}`,
      ),
    );
  const storyboard = readText(`${IOS_DIRECTORY}/LaunchScreen.storyboard`);
  return [
    ...imagePaths,
    ...findCaptures(storyboard, /<image name="(\w+)"/g).map(
      name => `${ASSET_CATALOG}/${name}.imageset`,
    ),
    ...findCaptures(storyboard, /<namedColor name="(\w+)"/g).map(
      name => `${ASSET_CATALOG}/${name}.colorset`,
    ),
  ].map(requireFile);
};

export const checkIosProject = (): Assertion[] => {
  const target = readXcodeTarget();
  const infoPlist = parsePlist(
    readText(`${IOS_DIRECTORY}/Info.plist`),
  ) as InfoPlist;
  return [
    ...checkTargetMembership(target),
    ...checkBuildSettings(target),
    ...checkLocalizations(infoPlist),
    ...checkAssets(),
    checkSceneDelegate(infoPlist),
    requireEqual(
      'CFBundleURLSchemes',
      infoPlist.CFBundleURLTypes?.[0].CFBundleURLSchemes,
      [URL_SCHEME],
    ),
    requireEqual(
      'UIAppFonts',
      infoPlist.UIAppFonts,
      listFontPaths().map(fontPath => path.basename(fontPath)),
    ),
    requireText(
      `${IOS_DIRECTORY}/AppDelegate.swift`,
      `withModuleName: "${APP_NAME}"`,
    ),
  ];
};
