/** Groups `values` by key. Keys and values keep their input order. */
export function groupBy<Value, Key>(
  values: readonly Value[],
  getKey: (value: Value) => Key,
): Map<Key, Value[]> {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

export function sumAmountCents(records: readonly { amountCents: number | null }[]): number {
  return records.reduce((totalCents, record) => totalCents + (record.amountCents ?? 0), 0);
}
