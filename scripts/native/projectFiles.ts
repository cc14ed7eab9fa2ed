import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

export const PROJECT_ROOT = path.join(__dirname, '../..');

const toAbsolutePath = (filePath: string) =>
  path.resolve(PROJECT_ROOT, filePath);

export const readText = (filePath: string): string =>
  readFileSync(toAbsolutePath(filePath), 'utf8');

export const readJson = (filePath: string) => JSON.parse(readText(filePath));

export const hasFile = (filePath: string): boolean =>
  existsSync(toAbsolutePath(filePath));

/** Lists files recursively, as POSIX paths that start with `directory`. */
export const listFiles = (directory: string): string[] =>
  readdirSync(toAbsolutePath(directory), { recursive: true, encoding: 'utf8' })
    .map(entry => [directory, ...entry.split(path.sep)].join('/'))
    .filter(filePath => !path.basename(filePath).startsWith('.'))
    .filter(filePath => statSync(toAbsolutePath(filePath)).isFile());

/** The first capture group of every match of a global `pattern`. */
export const findCaptures = (text: string, pattern: RegExp): string[] =>
  [...text.matchAll(pattern)].map(match => match[1]);

/** Throws, with the command's standard error, when it exits with a non-zero status. */
export const runCommand = (command: string, args: string[]) => {
  execFileSync(command, args, {
    cwd: PROJECT_ROOT,
    encoding: 'utf8',
    stdio: 'pipe',
  });
};

export const withTemporaryDirectory = <Value>(
  operation: (directory: string) => Value,
): Value => {
  const directory = mkdtempSync(path.join(tmpdir(), 'cungui-'));
  try {
    return operation(directory);
  } finally {
    rmSync(directory, { recursive: true, force: true });
  }
};
