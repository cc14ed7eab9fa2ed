import { defineCatalog } from '../defineCatalog';

export const vip = defineCatalog({ en: {}, zh: {} });
