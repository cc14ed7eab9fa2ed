import { reportAssertions } from './native/assertion';
import { checkAndroidProject } from './native/checkAndroidProject';
import { checkBillingModule } from './native/checkBillingModule';
import { checkIosProject } from './native/checkIosProject';
import { checkSyntax } from './native/checkSyntax';

/** Checks the native projects as far as is possible without the platform SDKs. */
const checkNative = async () => {
  const assertions = await checkSyntax();
  // The remaining checks assume that every file parses.
  if (assertions.every(assertion => assertion.isMet)) {
    assertions.push(
      ...checkAndroidProject(),
      ...checkIosProject(),
      ...checkBillingModule(),
    );
  }
  reportAssertions(assertions);
};

checkNative();
