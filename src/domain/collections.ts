export function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) group.push(item);
    else groups.set(key, [item]);
  }
  return groups;
}

/** Returns the defined entries of `fields` whose JSON value differs from the one in `original`. */
export function pickChangedFields<Fields extends object>(
  original: object,
  fields: Fields,
): Partial<Fields> {
  const originalValues: Record<string, unknown> = { ...original };
  const changedEntries = Object.entries(fields).filter(
    ([key, value]) =>
      value !== undefined && JSON.stringify(value) !== JSON.stringify(originalValues[key]),
  );
  return Object.fromEntries(changedEntries) as Partial<Fields>;
}
