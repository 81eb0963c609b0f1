/** Makes a value when it is first asked for. Most of the index serves only some queries. */
export function once<Value extends object | string>(make: () => Value): () => Value {
  let value: Value | undefined;
  return () => (value ??= make());
}
