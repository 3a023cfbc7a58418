/** Returns `values` without `value` if it was present, and with it otherwise. */
export function toggleListItem<Value>(values: readonly Value[], value: Value): Value[] {
  return values.includes(value) ? values.filter((other) => other !== value) : [...values, value];
}
