import {
  APP_ID,
  APP_NAME,
  CODEGEN_CONFIG,
  IOS_DIRECTORY,
  KOTLIN_DIRECTORY,
} from './appIdentity';
import { requireText, requireThat, type Assertion } from './assertion';
import {
  findCaptures,
  listFiles,
  readText,
  runCommand,
  withTemporaryDirectory,
} from './projectFiles';

type GeneratedCode = {
  moduleName: string;
  javaSpec: string;
  objcSpec: string;
  objcProviders: string;
};

const KOTLIN_APPLICATION = `${KOTLIN_DIRECTORY}/MainApplication.kt`;
const KOTLIN_MODULE = `${KOTLIN_DIRECTORY}/billing/NativeBillingModule.kt`;
const KOTLIN_PACKAGE = `${KOTLIN_DIRECTORY}/billing/NativeBillingPackage.kt`;
const OBJC_MODULE = `${IOS_DIRECTORY}/Billing/RCTNativeBilling.mm`;
const SWIFT_MODULE = `${IOS_DIRECTORY}/Billing/StoreKitBilling.swift`;

const runCodegen = (): GeneratedCode =>
  withTemporaryDirectory(outputDirectory => {
    runCommand('npx', [
      'react-native',
      'codegen',
      '--platform=all',
      `--outputPath=${outputDirectory}`,
    ]);
    const outputPaths = listFiles(outputDirectory);
    const readOutput = (fileName: string) => {
      const filePath = outputPaths.find(name => name.endsWith(`/${fileName}`));
      if (!filePath) {
        throw new Error(`Codegen did not generate ${fileName}`);
      }
      return readText(filePath);
    };
    const javaSpec = readOutput('NativeBillingSpec.java');
    return {
      moduleName: findCaptures(javaSpec, /NAME = "(\w+)"/g)[0],
      javaSpec,
      objcSpec: readOutput(`${CODEGEN_CONFIG.name}.h`),
      objcProviders: readOutput('RCTModuleProviders.mm'),
    };
  });

const requireMethods = (
  filePath: string,
  actualMethods: string[],
  expectedMethods: string[],
): Assertion[] => [
  requireThat(
    expectedMethods.length > 0,
    `The list of methods expected in ${filePath} must not be empty`,
  ),
  ...expectedMethods.map(method =>
    requireThat(
      actualMethods.includes(method),
      `${filePath} must implement ${method}`,
    ),
  ),
];

/** Formats each match of `methodPattern` as `name(Type, Type)`. */
const listSignatures = (
  source: string,
  methodPattern: RegExp,
  typePattern: RegExp,
): string[] =>
  [...source.matchAll(methodPattern)].map(
    ([, name, parameters]) =>
      `${name}(${findCaptures(parameters, typePattern).join(', ')})`,
  );

/** Reduces an Objective-C declaration or message to its selector. */
const toSelector = (text: string): string =>
  findCaptures(text, /(\w+:)/g).join('') || text.trim();

const listEmitters = (spec: string) => findCaptures(spec, /\b(emit[A-Z]\w*)/g);

const checkKotlinModule = ({ javaSpec }: GeneratedCode): Assertion[] => {
  // The codegen command ignores javaPackageName, but the Gradle task applies it.
  const specImport = `import ${CODEGEN_CONFIG.android.javaPackageName}.NativeBillingSpec`;
  return [
    ...requireMethods(
      KOTLIN_MODULE,
      listSignatures(
        readText(KOTLIN_MODULE),
        /^ *override fun (\w+)\(([^)]*)\)/gm,
        /: (\w+)/g,
      ),
      listSignatures(javaSpec, /abstract \w+ (\w+)\(([^)]*)\)/g, /(\w+) \w+/g),
    ),
    ...listEmitters(javaSpec).map(name =>
      requireText(KOTLIN_MODULE, `${name}(`),
    ),
    requireText(KOTLIN_MODULE, specImport),
    requireText(KOTLIN_PACKAGE, specImport),
    requireText(KOTLIN_PACKAGE, 'isTurboModule = true'),
    requireText(
      KOTLIN_APPLICATION,
      `import ${APP_ID}.billing.NativeBillingPackage`,
    ),
    requireText(KOTLIN_APPLICATION, 'add(NativeBillingPackage())'),
  ];
};

const checkObjcModule = (generated: GeneratedCode): Assertion[] => {
  const { moduleName, objcSpec, objcProviders } = generated;
  const source = readText(OBJC_MODULE);
  const [className] = findCaptures(source, /@implementation (\w+)/g);
  const [protocol] = findCaptures(objcSpec, /@protocol (.+?)@end/gs);
  const listSelectors = (text: string) =>
    findCaptures(text, /^- \([^)]+\)([^;{]+)/gm).map(toSelector);
  return [
    ...requireMethods(
      OBJC_MODULE,
      listSelectors(source),
      listSelectors(protocol),
    ),
    ...listEmitters(objcSpec).map(name => requireText(OBJC_MODULE, name)),
    ...[
      `#import <${CODEGEN_CONFIG.name}/${CODEGEN_CONFIG.name}.h>`,
      `#import "${APP_NAME}-Swift.h"`,
      `@interface ${className} : NativeBillingSpecBase <NativeBillingSpec`,
      `return @"${moduleName}";`,
      'getTurboModule:',
      'NativeBillingSpecJSI',
    ].map(text => requireText(OBJC_MODULE, text)),
    requireThat(
      objcProviders.includes(`@"${moduleName}": @"${className}"`),
      `codegenConfig.ios.modulesProvider must map ${moduleName} to ${className}`,
    ),
  ];
};

const checkSwiftModule = (): Assertion[] =>
  requireMethods(
    SWIFT_MODULE,
    findCaptures(readText(SWIFT_MODULE), /@objc\(([\w:]+)\)\s+public func/g),
    findCaptures(readText(OBJC_MODULE), /\[_billing ([^\]]+)\]/g).map(
      toSelector,
    ),
  );

/** Compares both native implementations with what codegen generates from the spec. */
export const checkBillingModule = (): Assertion[] => {
  const generated = runCodegen();
  return [
    ...checkKotlinModule(generated),
    ...checkObjcModule(generated),
    ...checkSwiftModule(),
  ];
};
