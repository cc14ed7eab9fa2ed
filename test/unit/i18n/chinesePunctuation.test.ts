import { readdirSync } from 'node:fs';
import path from 'node:path';

const CATALOG_DIRECTORY = path.join(__dirname, '../../../src/i18n/catalogs');

/** Corner brackets, a single ellipsis, or an ASCII mark after a Chinese character. */
const NON_STANDARD_MARK = /[「」]|(?<!…)…(?!…)|\p{Script=Han}[,.:;!?"]/u;

const listMessages = (value: string | object): string[] =>
  typeof value === 'string'
    ? [value]
    : Object.values(value).flatMap(listMessages);

test.each(readdirSync(CATALOG_DIRECTORY))(
  '%s uses mainland punctuation',
  fileName => {
    const catalogs = Object.values<{ zh: object }>(
      require(path.join(CATALOG_DIRECTORY, fileName)),
    );
    const messages = catalogs.flatMap(({ zh }) => listMessages(zh));

    expect(messages.filter(message => NON_STANDARD_MARK.test(message))).toEqual(
      [],
    );
  },
);
