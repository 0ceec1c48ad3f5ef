import { useEffect } from 'react';
import { useAfterDrawing } from '../../components/useAfterDrawing';
import { useAppDispatch } from '../../store/hooks';
import type { Thunk } from '../../store/thunk';
import type { Range } from '../../store/trail/range';

type Props = { range: Range; update(range: Range): Thunk };

/** What is on the phone is drawn first, and the network is asked straight after. */
export function UpdateOnceShown({ range, update }: Props) {
  const dispatch = useAppDispatch();
  const shownRange = useAfterDrawing(range);
  useEffect(() => {
    if (shownRange) dispatch(update(shownRange));
  }, [dispatch, shownRange, update]);
  return null;
}
