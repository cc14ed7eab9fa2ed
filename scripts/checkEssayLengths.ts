// Compares the essays with a reference table of their order, front matter and
// length. Usage: tsx scripts/checkEssayLengths.ts [directory of essays.tsv]
import type { EssaySummary } from '../src/types/article';
import { readEssays } from './content/readArticles';
import { readTable } from './reference/referenceFiles';

const DEFAULT_DIRECTORY = '../shared/reference';
const LENGTH_TOLERANCE = 0.02;
const EXACT_FIELDS = ['title', 'author', 'era', 'isExcerpt'] as const;

type ReferenceEssay = Omit<EssaySummary, 'id' | 'kind'>;

const readReferenceEssays = (directory: string): ReferenceEssay[] =>
  readTable(directory, 'essays.tsv').map(row => ({
    order: Number(row.order),
    title: row.title,
    author: row.author,
    era: row.era,
    isExcerpt: row.excerpt === '1',
    characterCount: Number(row.han_characters),
  }));

const findDifferences = (
  expected: ReferenceEssay,
  actual: EssaySummary | undefined,
): string[] => {
  if (!actual) {
    return ['the file is missing'];
  }
  const differences = EXACT_FIELDS.filter(
    field => actual[field] !== expected[field],
  ).map(field => `${field} is ${actual[field]}, expected ${expected[field]}`);
  const lengthRatio = actual.characterCount / expected.characterCount;
  if (Math.abs(lengthRatio - 1) > LENGTH_TOLERANCE) {
    differences.push(
      `characterCount is ${actual.characterCount}, expected ${expected.characterCount}`,
    );
  }
  return differences;
};

const references = readReferenceEssays(process.argv[2] ?? DEFAULT_DIRECTORY);
const essaysByOrder = new Map(
  readEssays().map(({ summary }) => [summary.order, summary]),
);
const failures = references.flatMap(reference =>
  findDifferences(reference, essaysByOrder.get(reference.order)).map(
    difference => `Essay ${reference.order} ${reference.title}: ${difference}`,
  ),
);
if (failures.length > 0) {
  console.error(failures.join('\n'));
  process.exit(1);
}
console.log(`${references.length} essays match the reference table.`);
