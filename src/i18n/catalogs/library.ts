import { defineCatalog } from '../defineCatalog';

export const library = defineCatalog({ en: {}, zh: {} });
