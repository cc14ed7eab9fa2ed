import path from 'node:path';
import { XMLValidator } from 'fast-xml-parser';
import { parse as parsePlist } from 'plist';
import { Language, Parser, type Node } from 'web-tree-sitter';
import { IOS_DIRECTORY, XCODE_PROJECT_DIRECTORY } from './appIdentity';
import { requireThat, type Assertion } from './assertion';
import { listFiles, readText } from './projectFiles';
import { parseStringsFile, readXcodeTarget } from './xcodeFiles';

/** Throws when `text` is not valid. */
type Validator = (text: string) => unknown;

const findFirstError = (node: Node): Node => {
  const child = node.children.find(candidate => candidate?.hasError);
  return child ? findFirstError(child) : node;
};

const createSourceValidator = async (grammar: string): Promise<Validator> => {
  const grammarPath = require.resolve(
    `tree-sitter-wasms/out/tree-sitter-${grammar}.wasm`,
  );
  const parser = new Parser().setLanguage(await Language.load(grammarPath));
  return text => {
    const { rootNode } = parser.parse(text)!;
    if (rootNode.hasError) {
      const lineNumber = findFirstError(rootNode).startPosition.row + 1;
      throw new SyntaxError(`invalid ${grammar} on line ${lineNumber}`);
    }
  };
};

const validateXml: Validator = text => {
  const result = XMLValidator.validate(text);
  if (result !== true) {
    throw new SyntaxError(`line ${result.err.line}: ${result.err.msg}`);
  }
};

const validatePlist: Validator = text => {
  validateXml(text);
  parsePlist(text);
};

/** Checks syntax only: types need the platform SDKs. */
export const checkSyntax = async (): Promise<Assertion[]> => {
  await Parser.init();
  const validators: Record<string, Validator> = {
    '.entitlements': validatePlist,
    '.json': JSON.parse,
    '.kt': await createSourceValidator('kotlin'),
    '.pbxproj': readXcodeTarget,
    '.plist': validatePlist,
    '.storyboard': validateXml,
    '.strings': parseStringsFile,
    '.swift': await createSourceValidator('swift'),
    '.xcprivacy': validatePlist,
    '.xcscheme': validateXml,
    '.xml': validateXml,
  };
  return ['android/app/src', IOS_DIRECTORY, XCODE_PROJECT_DIRECTORY]
    .flatMap(listFiles)
    .filter(filePath => path.extname(filePath) in validators)
    .map(filePath => {
      try {
        validators[path.extname(filePath)](readText(filePath));
        return requireThat(true, `${filePath} must parse`);
      } catch (error) {
        return requireThat(false, `${filePath} must parse (${error})`);
      }
    });
};
