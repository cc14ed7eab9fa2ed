import type { Licence } from '../../src/types/licence';
import { groupBy } from '../../src/utils/collections';
import { type Component, listComponents } from './components';
import { readLicenceParagraphs } from './licenceTexts';

const listNotices = (components: Component[]): Licence['notices'] =>
  Array.from(
    groupBy(components, ({ copyright }) => copyright),
    ([copyright, group]) => ({
      names: [...new Set(group.map(({ name }) => name))].join(', '),
      copyright,
    }),
  );

/** One entry for each licence, the most used first. */
export const listLicences = (modulePaths: string[]): Licence[] =>
  Array.from(
    groupBy(listComponents(modulePaths), ({ licenceId }) => licenceId),
    ([id, components]) => ({
      id,
      notices: listNotices(components),
      paragraphs: readLicenceParagraphs(id),
    }),
  ).sort((first, second) => second.notices.length - first.notices.length);
