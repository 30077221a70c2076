/** Adds `value` to the list that `groups` holds for `key`. */
export function addToGroup<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) group.push(value);
  else groups.set(key, [value]);
}

/** Groups `values` by key, keeping their order. Hermes has no `Map.groupBy`. */
export function groupBy<Value, Key>(
  values: readonly Value[],
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  values.forEach((value) => addToGroup(groups, getKey(value), value));
  return groups;
}
