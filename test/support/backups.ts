import { readFileSync } from 'node:fs';
import path from 'node:path';

/** A released backup. Never edit it: every later version must open it whole. */
export const FORMAT_1_TEXT = readFileSync(
  path.join(__dirname, '../fixtures/backup-format-1.json'),
  'utf8',
);

export const toBackupText = (contents: object) =>
  JSON.stringify({ app: 'cungui', version: 1, ...contents });
