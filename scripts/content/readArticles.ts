import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { parseEssay, parseTip, type Article } from './parseArticle';

const CONTENT_DIRECTORY = join(__dirname, '../../content');

const readDirectory = <Parsed extends Article>(
  directoryName: string,
  parseFile: (fileName: string, source: string) => Parsed,
): Parsed[] => {
  const directory = join(CONTENT_DIRECTORY, directoryName);
  return readdirSync(directory)
    .filter(fileName => fileName.endsWith('.md'))
    .map(fileName =>
      parseFile(fileName, readFileSync(join(directory, fileName), 'utf8')),
    )
    .sort((first, second) => first.summary.order - second.summary.order);
};

export const readEssays = () => readDirectory('essays', parseEssay);

export const readTips = () => readDirectory('tips', parseTip);

export const readArticles = (): Article[] => [...readEssays(), ...readTips()];
