import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { Article } from './parseArticle';

const FONT_DIRECTORY = join(__dirname, '../../src/assets/fonts');
export const SERIF_FONT_PATH = join(FONT_DIRECTORY, 'CunguiSerif.ttf');

export const MAX_TOTAL_FONT_MB = 2.5;

export const measureTotalFontMb = (): number =>
  readdirSync(FONT_DIRECTORY)
    .filter(fileName => /\.(otf|ttf)$/.test(fileName))
    .map(fileName => statSync(join(FONT_DIRECTORY, fileName)).size / 1e6)
    .reduce((totalMb, sizeMb) => totalMb + sizeMb);

/** The renderer adds these list markers, which the sources need not contain. */
const LIST_MARKER_CHARACTERS = '•·.0123456789';

/** Returns each distinct character that the app sets in the serif font. */
export const collectSerifCharacters = (articles: Article[]): string[] => {
  const texts = articles.flatMap(({ summary, text }) => [
    summary.title,
    text.body,
    text.appreciation ?? '',
  ]);
  const characters = [LIST_MARKER_CHARACTERS, ...texts]
    .join('')
    .replace(/[\r\n]/g, '');
  return [...new Set(characters)];
};
