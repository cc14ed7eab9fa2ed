import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import { readArticles } from '../../../scripts/content/readArticles';
import {
  collectSerifCharacters,
  measureTotalFontMb,
  SERIF_FONT_PATH,
} from '../../../scripts/content/serifFont';

const SCRIPT_PATH = join(__dirname, '../../../scripts/describeFont.mjs');

// fontkit needs import.meta, which Jest lacks, so it runs in a child process.
const font = JSON.parse(execFileSync(process.execPath, [SCRIPT_PATH, SERIF_FONT_PATH], { encoding: 'utf8' }));

test('the output of `npm run generate:font` has every character used', () => {
  const codePoints = new Set(font.codePoints);
  const missingCharacters = collectSerifCharacters(readArticles()).filter(
    character => !codePoints.has(character.codePointAt(0)),
  );
  expect(missingCharacters).toEqual([]);
});

test('the serif font has the PostScript name that iOS resolves', () => {
  expect(font.postscriptName).toBe('NotoSerifSC-Regular');
});

test('the bundled fonts total at most 2.5 MB', () => {
  expect(measureTotalFontMb()).toBeLessThanOrEqual(2.5);
});
