const nameCollator = new Intl.Collator('en', { numeric: true });

/** Returns a copy of `items` in the order of their `name`, whatever the database's collation. */
export function sortByName(items) {
  return items.toSorted((first, second) => nameCollator.compare(first.name, second.name));
}

export function indexById(items) {
  return new Map(items.map((item) => [item.id, item]));
}

/** Returns a Map from each key to its items. `Map.groupBy` needs Node 21. */
export function groupItems(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (groups.has(key)) groups.get(key).push(item);
    else groups.set(key, [item]);
  }
  return groups;
}
