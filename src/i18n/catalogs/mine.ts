import { defineCatalog } from '../defineCatalog';

export const mine = defineCatalog({ en: {}, zh: {} });
