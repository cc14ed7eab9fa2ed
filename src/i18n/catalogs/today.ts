import { defineCatalog } from '../defineCatalog';

export const today = defineCatalog({ en: {}, zh: {} });
