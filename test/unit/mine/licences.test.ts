import { findUnlistedComponents } from '../../../scripts/licences/findUnlistedComponents';
import { readLicenceParagraphs } from '../../../scripts/licences/licenceTexts';
import { LICENCES } from '../../../src/content/legal/generated/licences';

test('every direct dependency has its current notice (npm run generate:licences)', () => {
  expect(findUnlistedComponents([])).toEqual([]);
});

test('a bundled package without a notice is reported', () => {
  expect(findUnlistedComponents(['node_modules/jest/build/index.js'])).toEqual([
    'jest',
  ]);
});

test.each(LICENCES.map(licence => [licence.id, licence]))(
  'the text of %s is complete',
  (_, { id, paragraphs }) => {
    expect(paragraphs).toEqual(readLicenceParagraphs(id));
  },
);

test('an unreviewed licence stops the generator', () => {
  expect(() => readLicenceParagraphs('GPL-3.0')).toThrow('GPL-3.0');
});
