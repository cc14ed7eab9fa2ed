import { readText } from '../native/projectFiles';

/** For each accepted licence: a file that holds its text, and the text's first words. */
const TEXT_SOURCES: Record<string, [filePath: string, firstWords: string]> = {
  'Apache-2.0': ['node_modules/typescript/LICENSE.txt', 'Apache License'],
  Beerware: ['node_modules/react-native-fit-image/LICENSE', '"THE BEER-WARE'],
  'BSD-2-Clause': ['node_modules/suncalc/LICENSE', 'Redistribution and use'],
  'BSD-3-Clause': [
    'node_modules/hoist-non-react-statics/LICENSE.md',
    'Redistribution and use',
  ],
  ISC: ['node_modules/tinyqueue/LICENSE', 'Permission to use'],
  MIT: ['node_modules/react/LICENSE', 'Permission is hereby granted'],
  'OFL-1.1': ['src/assets/fonts/OFL.txt', 'SIL OPEN FONT LICENSE'],
};

const RULE_LINE_PATTERN = /^[\s*/-]*$/gm;

export const readLicenceParagraphs = (licenceId: string): string[] => {
  if (!(licenceId in TEXT_SOURCES)) {
    throw new Error(
      `Licence "${licenceId}" is not in TEXT_SOURCES. Review it before shipping it.`,
    );
  }
  const [filePath, firstWords] = TEXT_SOURCES[licenceId];
  const text = readText(filePath).replaceAll('\r', '');
  const startIndex = text.indexOf(firstWords);
  if (startIndex === -1) {
    throw new Error(`${filePath} does not contain "${firstWords}"`);
  }
  return text
    .slice(startIndex)
    .split(RULE_LINE_PATTERN)
    .map(paragraph => paragraph.replace(/[\s*]+/g, ' ').trim())
    .filter(Boolean);
};
