/** `Object.keys` for a constant table, whose type lists all of its keys. */
export function getKeys<Key extends string>(table: Record<Key, unknown>): Key[] {
  return Object.keys(table) as Key[];
}
