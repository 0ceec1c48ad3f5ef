import { Children, startTransition, useEffect, useState, type PropsWithChildren } from 'react';

const FIRST_ROWS = 7;
const ROWS_PER_STEP = 6;

/**
 * Draws a screenful of rows at once and the rest in steps that a tap can interrupt.
 * No list here outgrows the shelter table, and FlatList's bookkeeping slowed each first frame.
 */
export function List({ children }: PropsWithChildren) {
  const rows = Children.toArray(children);
  const [shown, setShown] = useState(FIRST_ROWS);
  const hasMore = shown < rows.length;
  useEffect(() => {
    if (hasMore) startTransition(() => setShown(shown + ROWS_PER_STEP));
  }, [hasMore, shown]);
  return rows.slice(0, shown);
}
