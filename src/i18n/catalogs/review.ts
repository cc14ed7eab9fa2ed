import { defineCatalog } from '../defineCatalog';

export const review = defineCatalog({ en: {}, zh: {} });
