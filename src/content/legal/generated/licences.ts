import type { Licence } from '../../../types/licence';
export const LICENCES: Licence[] = [];
