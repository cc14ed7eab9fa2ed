import { defineCatalog } from '../defineCatalog';

export const calculators = defineCatalog({ en: {}, zh: {} });
