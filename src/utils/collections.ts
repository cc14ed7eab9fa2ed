export const groupBy = <Item, Key>(
  items: Iterable<Item>,
  getKey: (item: Item) => Key,
): Map<Key, Item[]> => {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
};

export const splitIntoChunks = <Item>(
  items: Item[],
  chunkSize: number,
): Item[][] =>
  Array.from({ length: Math.ceil(items.length / chunkSize) }, (_, index) =>
    items.slice(index * chunkSize, (index + 1) * chunkSize),
  );

/** Adds `value` to the ascending list `values`, or removes it if present. */
export const toggleNumber = (values: number[], value: number): number[] =>
  values.includes(value)
    ? values.filter(other => other !== value)
    : [...values, value].sort((first, second) => first - second);

export const findById = <Item extends { id: string }>(
  items: Item[],
  id: string | null | undefined,
): Item | undefined => (id ? items.find(item => item.id === id) : undefined);
