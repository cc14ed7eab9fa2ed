/**
 * Key layout, in which `<g>` is a generation number:
 *
 *   v1:<g>:<name>:<id>   one record
 *   v1:<g>:<name>        one value, such as the settings
 *   v1:<g>:committed     marks a completely written generation
 *   v1:device:<name>     state that an import keeps
 *   v1:quarantine:<n>    a damaged value and the key that held it
 *
 * Version and generation are in the keys, so no damaged value can hide them.
 */
const STORAGE_VERSION = 1;

const VERSION_PREFIX = `v${STORAGE_VERSION}:`;
const GENERATION_PATTERN = new RegExp(`^${VERSION_PREFIX}(\\d+):`);

export const QUARANTINE_PREFIX = `${VERSION_PREFIX}quarantine:`;

export const getGenerationPrefix = (generation: number): string =>
  `${VERSION_PREFIX}${generation}:`;

export const getCommitKey = (generation: number): string =>
  `${getGenerationPrefix(generation)}committed`;

export const getDeviceKey = (name: string): string =>
  `${VERSION_PREFIX}device:${name}`;

export const isNewerVersionKey = (key: string): boolean =>
  !key.startsWith(VERSION_PREFIX) &&
  Number(/^v(\d+):/.exec(key)?.[1]) > STORAGE_VERSION;

const readGeneration = (key: string): number =>
  Number(GENERATION_PATTERN.exec(key)?.[1]);

/** The highest committed generation. Generation 0 needs no commit marker. */
export const findCurrentGeneration = (keys: string[]): number =>
  Math.max(
    0,
    ...keys
      .filter(key => key.endsWith(':committed'))
      .filter(key => key === getCommitKey(readGeneration(key)))
      .map(readGeneration),
  );

/** The keys of replaced generations and of imports that never committed. */
export const listObsoleteKeys = (
  keys: string[],
  currentGeneration: number,
): string[] => {
  const currentPrefix = getGenerationPrefix(currentGeneration);
  return keys.filter(
    key => !key.startsWith(currentPrefix) && GENERATION_PATTERN.test(key),
  );
};
