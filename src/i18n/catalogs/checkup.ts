import { defineCatalog } from '../defineCatalog';

export const checkup = defineCatalog({ en: {}, zh: {} });
