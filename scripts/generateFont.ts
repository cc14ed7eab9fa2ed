import { readFileSync, writeFileSync } from 'node:fs';
import subsetFont from 'subset-font';
import { readArticles } from './content/readArticles';
import { collectSerifCharacters, SERIF_FONT_PATH } from './content/serifFont';

/** OpenType name records for the licence text and its URL. */
const LICENCE_NAME_IDS = [13, 14];

const generateFont = async (sourcePath: string): Promise<void> => {
  const characters = collectSerifCharacters(readArticles());
  const font = await subsetFont(readFileSync(sourcePath), characters.join(''), {
    targetFormat: 'sfnt',
    preserveNameIds: LICENCE_NAME_IDS,
  });
  writeFileSync(SERIF_FONT_PATH, font);
  console.log(`Wrote ${characters.length} characters in ${font.length} bytes.`);
};

const [sourcePath] = process.argv.slice(2);
if (sourcePath === undefined) {
  console.error('Usage: npm run generate:font -- <Noto Serif SC Regular .ttf>');
  process.exit(1);
}
generateFont(sourcePath);
