import type { TimeZone } from '../../src/types/time';

export type Comparison = {
  subject: string;
  actual: unknown;
  expected: unknown;
};

export type ReferenceCheck = (
  directory: string,
  zone: TimeZone,
) => Comparison[];
