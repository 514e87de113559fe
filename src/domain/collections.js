export function groupBy(items, getKey) {
  const groups = new Map();
  for (const item of items) {
    const key = getKey(item);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(item);
  }
  return groups;
}

export function indexById(records) {
  return new Map(records.map((record) => [record.id, record]));
}

/** Returns a copy in ascending key order. Strings compare by code unit, not by locale. */
export function sortBy(items, getKey) {
  return [...items].sort((first, second) => {
    const firstKey = getKey(first);
    const secondKey = getKey(second);
    if (firstKey === secondKey) {
      return 0;
    }
    return firstKey < secondKey ? -1 : 1;
  });
}

export function sumBy(items, getValue) {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}
