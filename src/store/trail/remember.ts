// Hours and dates are looked up by the thousand, and lodash's `memoize` turns each number into text.

/** Works a value out once for each number or text. */
export function onceEachValue<Key, Value>(workOut: (key: Key) => Value) {
  const known = new Map<Key, Value>();
  return (key: Key) => {
    if (!known.has(key)) known.set(key, workOut(key));
    return known.get(key) as Value;
  };
}

/** The same for each object, whose value is forgotten with it. */
export function onceEach<Subject extends object, Value>(workOut: (subject: Subject) => Value) {
  const known = new WeakMap<Subject, Value>();
  return (subject: Subject) => {
    const value = known.get(subject) ?? workOut(subject);
    known.set(subject, value);
    return value;
  };
}

/** The same for each object and key, such as a forecast and a date. */
export function onceEachKey<Subject extends object, Key, Value>(
  workOut: (subject: Subject, key: Key) => Value,
) {
  const lookUp = onceEach((subject: Subject) => onceEachValue((key: Key) => workOut(subject, key)));
  return (subject: Subject, key: Key) => lookUp(subject)(key);
}

/** Keeps the last value for as long as it is asked for with the same plain data. */
export function untilChanged<Data, Value>(workOut: (data: Data) => Value) {
  let last: { text: string; value: Value } | undefined;
  return (data: Data) => {
    const text = JSON.stringify(data);
    if (last?.text !== text) last = { text, value: workOut(data) };
    return last.value;
  };
}
