/** Adds `value` to the list that `groups` holds for `key`. */
export function addToGroup<Key, Value>(groups: Map<Key, Value[]>, key: Key, value: Value): void {
  const group = groups.get(key);
  if (group) {
    group.push(value);
  } else {
    groups.set(key, [value]);
  }
}

/** `Map.groupBy`, which Hermes lacks. */
export function groupBy<Key, Value>(
  values: readonly Value[],
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  values.forEach((value) => addToGroup(groups, getKey(value), value));
  return groups;
}
