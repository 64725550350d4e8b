/** Narrows `key` to the own keys of `record`. */
export function hasKey<Value extends object>(
  record: Value,
  key: string,
): key is Extract<keyof Value, string> {
  return Object.prototype.hasOwnProperty.call(record, key);
}
