import { hasFile, readText } from './projectFiles';

export type Assertion = { requirement: string; isMet: boolean };

export const requireThat = (
  isMet: boolean,
  requirement: string,
): Assertion => ({ requirement, isMet });

export const requireEqual = (
  name: string,
  actual: unknown,
  expected: unknown,
): Assertion => {
  const actualJson = JSON.stringify(actual);
  const expectedJson = JSON.stringify(expected);
  return requireThat(
    actualJson === expectedJson,
    `${name} must be ${expectedJson}, but is ${actualJson}`,
  );
};

export const requireFile = (filePath: string): Assertion =>
  requireThat(hasFile(filePath), `${filePath} must exist`);

export const requireText = (filePath: string, text: string): Assertion =>
  requireThat(
    hasFile(filePath) && readText(filePath).includes(text),
    `${filePath} must contain ${text}`,
  );

/** Prints the failures and a summary, and sets the exit code. */
export const reportAssertions = (assertions: Assertion[]) => {
  const failures = assertions.filter(assertion => !assertion.isMet);
  for (const { requirement } of failures) {
    console.error(`FAILED: ${requirement}`);
  }
  const passedCount = assertions.length - failures.length;
  console.log(`${passedCount} of ${assertions.length} checks passed`);
  process.exitCode = failures.length === 0 ? 0 : 1;
};
