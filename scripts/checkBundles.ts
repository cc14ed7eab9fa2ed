import { findUnlistedComponents } from './licences/findUnlistedComponents';
import {
  reportAssertions,
  requireEqual,
  requireThat,
} from './native/assertion';
import {
  buildReleaseBundle,
  MAX_BYTECODE_MB,
  PLATFORMS,
} from './native/releaseBundle';

const DEVELOPMENT_MODULE_PATTERN = /^(bench|dev|scripts|test)\//;

const assertions = PLATFORMS.flatMap(platform => {
  const { bytecodeMb, modulePaths } = buildReleaseBundle(platform);
  console.log(
    `${platform}: ${modulePaths.length} modules, ${bytecodeMb.toFixed(2)} MB of Hermes bytecode`,
  );
  return [
    requireThat(
      modulePaths.includes('App.tsx'),
      `The ${platform} bundle must contain App.tsx`,
    ),
    requireEqual(
      `The development modules in the ${platform} bundle`,
      modulePaths.filter(name => DEVELOPMENT_MODULE_PATTERN.test(name)),
      [],
    ),
    requireEqual(
      `The packages in the ${platform} bundle that the licence page omits`,
      findUnlistedComponents(modulePaths),
      [],
    ),
    requireThat(
      bytecodeMb <= MAX_BYTECODE_MB,
      `The ${platform} bytecode must be at most ${MAX_BYTECODE_MB} MB`,
    ),
  ];
});

reportAssertions(assertions);
