export const clampNumber = (value: number, min: number, max: number): number =>
  Math.min(Math.max(value, min), max);

/** Both ends are inclusive. */
export const listIntegers = (first: number, last: number): number[] => {
  const integers: number[] = [];
  for (let value = first; value <= last; value += 1) {
    integers.push(value);
  }
  return integers;
};
