import { XMLParser } from 'fast-xml-parser';
import {
  ANDROID_DIRECTORY,
  APP_ID,
  APP_NAME,
  APP_VERSION,
  KOTLIN_DIRECTORY,
  URL_SCHEME,
} from './appIdentity';
import {
  requireEqual,
  requireText,
  requireThat,
  type Assertion,
} from './assertion';
import {
  findCaptures,
  hasFile,
  listFiles,
  readJson,
  readText,
} from './projectFiles';

const BUILD_SCRIPT = 'android/app/build.gradle';
const MAIN_MANIFEST = `${ANDROID_DIRECTORY}/AndroidManifest.xml`;
const RELEASE_MANIFEST = 'android/app/src/release/AndroidManifest.xml';
const RESOURCE_DIRECTORY = `${ANDROID_DIRECTORY}/res`;

/** Names that start with `abc_` belong to AppCompat. */
const RESOURCE_REFERENCE_PATTERN = /[">]@(\w+\/(?!abc_)\w+)/g;

const xmlParser = new XMLParser({
  attributeNamePrefix: '',
  ignoreAttributes: false,
  isArray: tagName => tagName === 'uses-permission',
  removeNSPrefix: true,
});

const readManifest = (filePath: string) =>
  xmlParser.parse(readText(filePath)).manifest;

const readPermissions = (filePath: string): { name: string; node?: string }[] =>
  readManifest(filePath)['uses-permission'] ?? [];

/** The resources that a file defines, each as `type/name`. */
const listDefinedResources = (filePath: string): string[] => {
  const [directoryName, fileName] = filePath.split('/').slice(-2);
  const [directoryType] = directoryName.split('-');
  if (directoryType !== 'values') {
    return [`${directoryType}/${fileName.split('.')[0]}`];
  }
  const { resources } = xmlParser.parse(readText(filePath));
  return Object.entries<{ name: string }>(resources).flatMap(
    ([type, entries]) => [entries].flat().map(({ name }) => `${type}/${name}`),
  );
};

const checkResourceReferences = (): Assertion[] => {
  const resourcePaths = listFiles(RESOURCE_DIRECTORY);
  const definedResources = new Set(resourcePaths.flatMap(listDefinedResources));
  return [MAIN_MANIFEST, ...resourcePaths]
    .filter(filePath => filePath.endsWith('.xml'))
    .flatMap(filePath =>
      findCaptures(readText(filePath), RESOURCE_REFERENCE_PATTERN).map(
        resource =>
          requireThat(
            definedResources.has(resource),
            `@${resource}, used in ${filePath}, must be defined`,
          ),
      ),
    );
};

/** Covers manifests shipped as source. Those inside Maven archives need a Gradle build. */
const checkLibraryPermissions = (): Assertion[] => {
  const reviewedNames = readPermissions(MAIN_MANIFEST).map(({ name }) => name);
  return Object.keys(readJson('package.json').dependencies)
    .map(name => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(hasFile)
    .flatMap(filePath =>
      readPermissions(filePath).map(({ name }) =>
        requireThat(
          reviewedNames.includes(name),
          `${name}, merged from ${filePath}, must be declared or removed in ${MAIN_MANIFEST}`,
        ),
      ),
    );
};

const checkManifests = (): Assertion[] => {
  const { application } = readManifest(MAIN_MANIFEST);
  const internetPermission = readPermissions(RELEASE_MANIFEST).find(
    ({ name }) => name === 'android.permission.INTERNET',
  );
  return [
    ...[application.name, application.activity.name].map(relativeName => {
      const className = relativeName.slice(1);
      return requireText(
        `${KOTLIN_DIRECTORY}/${className}.kt`,
        `class ${className} `,
      );
    }),
    requireEqual('android:allowBackup', application.allowBackup, 'false'),
    requireEqual(
      'android:windowSoftInputMode',
      application.activity.windowSoftInputMode,
      'adjustResize',
    ),
    requireEqual(
      'tools:node of INTERNET in the release manifest',
      internetPermission?.node,
      'remove',
    ),
    requireText(MAIN_MANIFEST, 'android:dataExtractionRules='),
    requireText(MAIN_MANIFEST, `android:scheme="${URL_SCHEME}"`),
  ];
};

const checkBuildScript = (): Assertion[] => [
  requireText(BUILD_SCRIPT, `namespace "${APP_ID}"`),
  requireText(BUILD_SCRIPT, `applicationId "${APP_ID}"`),
  requireText(BUILD_SCRIPT, `versionName "${APP_VERSION}"`),
  requireEqual(
    'The signing configurations of the debug and release build types',
    findCaptures(readText(BUILD_SCRIPT), /signingConfigs\.(\w+)/g),
    ['debug', 'release'],
  ),
];

export const checkAndroidProject = (): Assertion[] => [
  ...checkManifests(),
  ...checkLibraryPermissions(),
  ...checkResourceReferences(),
  ...checkBuildScript(),
  requireText(
    `${KOTLIN_DIRECTORY}/MainActivity.kt`,
    `getMainComponentName(): String = "${APP_NAME}"`,
  ),
];
