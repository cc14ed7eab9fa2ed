import { statSync } from 'node:fs';
import path from 'node:path';
import {
  PROJECT_ROOT,
  readJson,
  runCommand,
  withTemporaryDirectory,
} from './projectFiles';

export const PLATFORMS = ['android', 'ios'] as const;

export const MAX_BYTECODE_MB = 6;

type Platform = (typeof PLATFORMS)[number];

type ReleaseBundle = {
  bytecodeMb: number;
  /** POSIX paths relative to the project root. */
  modulePaths: string[];
};

const BYTES_PER_MB = 1_000_000;

/** The flags of the Gradle plugin, and of the Xcode script with ios/.xcode.env. */
const HERMES_FLAGS = ['-O', '-output-source-map'];

const HERMES_COMPILER_BY_HOST: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
};

const getHermesCompilerPath = (): string => {
  const compiler = HERMES_COMPILER_BY_HOST[process.platform];
  if (!compiler) {
    throw new Error(`Unsupported host platform "${process.platform}"`);
  }
  return `node_modules/hermes-compiler/hermesc/${compiler}`;
};

export const buildReleaseBundle = (platform: Platform): ReleaseBundle =>
  withTemporaryDirectory(outputDirectory => {
    const bundlePath = path.join(outputDirectory, 'index.bundle');
    const sourceMapPath = path.join(outputDirectory, 'index.map');
    const bytecodePath = path.join(outputDirectory, 'index.hbc');
    runCommand('npx', [
      'react-native',
      'bundle',
      `--platform=${platform}`,
      '--entry-file=index.js',
      '--dev=false',
      '--minify=false',
      '--reset-cache',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${sourceMapPath}`,
    ]);
    runCommand(getHermesCompilerPath(), [
      '-w',
      '-emit-binary',
      ...HERMES_FLAGS,
      `-out=${bytecodePath}`,
      bundlePath,
    ]);
    const sourcePaths: string[] = readJson(sourceMapPath).sources;
    return {
      bytecodeMb: statSync(bytecodePath).size / BYTES_PER_MB,
      modulePaths: sourcePaths.map(sourcePath =>
        path.relative(PROJECT_ROOT, sourcePath),
      ),
    };
  });
