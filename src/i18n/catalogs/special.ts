import { defineCatalog } from '../defineCatalog';

export const special = defineCatalog({ en: {}, zh: {} });
