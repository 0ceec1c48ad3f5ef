import { startTransition, useEffect, useState } from 'react';

/**
 * A value once the screen has been drawn without it. Not `useDeferredValue`: its lane is too big
 * for V8's small integers, so a browser reshapes every fiber, and the next tap pays for it.
 */
export function useAfterDrawing<Value>(value: Value) {
  const [drawn, setDrawn] = useState<Value>();
  useEffect(() => startTransition(() => setDrawn(value)), [value]);
  return drawn;
}
