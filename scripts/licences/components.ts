import { readdirSync } from 'node:fs';
import path from 'node:path';
import { PROJECT_ROOT, readJson, readText } from '../native/projectFiles';

export type Component = { name: string; licenceId: string; copyright: string };

const PACKAGE_DIRECTORY_PATTERN = /^.*node_modules\/(@[^/]+\/)?[^/]+/;
const COPYRIGHT_LINE_PATTERN = /^\s*Copyright .*/gm;

/** Data, icons and fonts that ship without a runtime package of their own. */
const ASSET_COMPONENTS: Component[] = [
  {
    name: 'chinese-poetry',
    licenceId: 'MIT',
    copyright: 'Copyright (c) 2016 JackeyGao',
  },
  {
    name: 'Feather',
    licenceId: 'MIT',
    copyright: 'Copyright (c) 2013-present Cole Bemis',
  },
  {
    name: 'holiday-cn',
    licenceId: 'MIT',
    copyright: 'Copyright (c) 2019 NateScarlet',
  },
  {
    name: 'Noto Serif SC',
    licenceId: 'OFL-1.1',
    copyright: 'Copyright 2012 Google Inc. All Rights Reserved.',
  },
  { name: 'tyme4ts', licenceId: 'MIT', copyright: 'Copyright (c) 2024 6tail' },
];

/** Packages whose manifest omits the licence that their licence file grants. */
const UNDECLARED_LICENCE_IDS: Record<string, string> = {
  suncalc: 'BSD-2-Clause',
};

/** These ship no licence file; their source headers match React Native's notice. */
const META_PACKAGE_PATTERN = /^(@react-native\/|metro-)/;

const readCopyrightLines = (directory: string): string[] =>
  readdirSync(path.join(PROJECT_ROOT, directory))
    .filter(fileName => /^licen[cs]e/i.test(fileName))
    .flatMap(
      fileName =>
        readText(`${directory}/${fileName}`).match(COPYRIGHT_LINE_PATTERN) ??
        [],
    )
    .map(line => line.trim());

const readPackage = (directory: string): Component => {
  const { name, license, author } = readJson(`${directory}/package.json`);
  const copyrightLines = readCopyrightLines(
    META_PACKAGE_PATTERN.test(name) ? 'node_modules/react-native' : directory,
  );
  const licenceId = license ?? UNDECLARED_LICENCE_IDS[name];
  const copyright =
    [...new Set(copyrightLines)].join('\n') || (author?.name ?? author);
  if (!licenceId || !copyright) {
    throw new Error(`${directory} names no licence or no copyright holder`);
  }
  return { name, licenceId, copyright };
};

/** The packages that own `modulePaths`, all direct dependencies, and the assets. */
export const listComponents = (modulePaths: string[]): Component[] => {
  const directories = new Set([
    ...modulePaths.flatMap(
      modulePath => PACKAGE_DIRECTORY_PATTERN.exec(modulePath)?.[0] ?? [],
    ),
    ...Object.keys(readJson('package.json').dependencies).map(
      name => `node_modules/${name}`,
    ),
  ]);
  return [...ASSET_COMPONENTS, ...[...directories].sort().map(readPackage)];
};
