import { LICENCES } from '../../src/content/legal/generated/licences';
import { type Component, listComponents } from './components';

const isListed = ({ name, licenceId, copyright }: Component): boolean =>
  LICENCES.filter(({ id }) => id === licenceId)
    .flatMap(({ notices }) => notices)
    .some(
      notice =>
        notice.copyright === copyright &&
        notice.names.split(', ').includes(name),
    );

/** The names of shipped components whose current notice is not on the licence page. */
export const findUnlistedComponents = (modulePaths: string[]): string[] =>
  listComponents(modulePaths)
    .filter(component => !isListed(component))
    .map(({ name }) => name);
