import { defineCatalog } from '../defineCatalog';

export const calendar = defineCatalog({ en: {}, zh: {} });
