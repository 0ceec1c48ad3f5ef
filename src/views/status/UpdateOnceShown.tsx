import { useEffect, useEffectEvent } from 'react';
import { useAfterDrawing } from '../../components/useAfterDrawing';
import { useAppDispatch } from '../../store/hooks';
import type { Thunk } from '../../store/thunk';
import type { Range } from '../../store/trail/range';

type Props = { range: Range; update(range: Range): Thunk };

/** What is on the phone is drawn first, and the network is asked straight after. */
export function UpdateOnceShown({ range, update }: Props) {
  const dispatch = useAppDispatch();
  const shownRange = useAfterDrawing(range);
  // A browser's tab that takes the data back has a new store, but has opened nothing.
  const ask = useEffectEvent((shown: Range) => dispatch(update(shown)));
  useEffect(() => {
    if (shownRange) ask(shownRange);
  }, [shownRange]);
  return null;
}
