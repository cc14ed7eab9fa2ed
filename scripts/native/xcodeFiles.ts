import path from 'node:path';
import xcode from 'xcode';
import { XCODE_PROJECT_DIRECTORY } from './appIdentity';
import { PROJECT_ROOT } from './projectFiles';

export type XcodeTarget = {
  /** Paths relative to the project root. */
  sourcePaths: string[];
  resourcePaths: string[];
  configurations: { name: string; getSetting: (key: string) => string }[];
};

type Reference = { value: string };

const STRINGS_ENTRY_PATTERN = /^"(\w+)" = "((?:[^"\\]|\\.)+)";$/;

const removeQuotes = (value: unknown) => String(value).replace(/^"|"$/g, '');

export const parseStringsFile = (text: string): Record<string, string> => {
  const lines = text.split(/\r?\n/).filter(line => line !== '');
  return Object.fromEntries(
    lines.map(line => {
      const match = STRINGS_ENTRY_PATTERN.exec(line);
      if (!match) {
        throw new SyntaxError(`expected "key" = "value"; but found ${line}`);
      }
      return [match[1], match[2]];
    }),
  );
};

/** Assumes that groups have no path, so that file paths are relative to ios/. */
export const readXcodeTarget = (): XcodeTarget => {
  const project = xcode
    .project(
      path.join(PROJECT_ROOT, XCODE_PROJECT_DIRECTORY, 'project.pbxproj'),
    )
    .parseSync();
  const objectsById = Object.assign(
    {},
    ...Object.values(project.hash.project.objects),
  );
  const getObject = (id: string) => {
    if (!(id in objectsById)) {
      throw new ReferenceError(`object ${id} is referenced but not defined`);
    }
    return objectsById[id];
  };
  const getObjects = (references: Reference[]) =>
    references.map(reference => getObject(reference.value));

  const target = project.getFirstTarget().firstTarget;

  const listPhasePaths = (phaseType: string): string[] =>
    getObjects(target.buildPhases)
      .filter(phase => phase.isa === phaseType)
      .flatMap(phase => getObjects(phase.files))
      .map(buildFile => getObject(buildFile.fileRef))
      .flatMap(file => (file.children ? getObjects(file.children) : [file]))
      .map(file => path.posix.join('ios', removeQuotes(file.path)));

  const { buildConfigurations } = getObject(target.buildConfigurationList);
  return {
    sourcePaths: listPhasePaths('PBXSourcesBuildPhase'),
    resourcePaths: listPhasePaths('PBXResourcesBuildPhase'),
    configurations: getObjects(buildConfigurations).map(configuration => ({
      name: configuration.name,
      getSetting: key => removeQuotes(configuration.buildSettings[key]),
    })),
  };
};
