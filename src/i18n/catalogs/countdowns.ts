import { defineCatalog } from '../defineCatalog';

export const countdowns = defineCatalog({ en: {}, zh: {} });
