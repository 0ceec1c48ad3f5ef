import { useEffect, useEffectEvent, useRef } from 'react';
import { useAppSelector } from '../../store/hooks';

/** Runs each time that the user comes back to the app. */
export function useOnReturn(act: () => void) {
  const returns = useAppSelector(state => state.session.returns);
  const seen = useRef(returns);
  const onReturn = useEffectEvent(act);
  useEffect(() => {
    if (returns > seen.current) onReturn();
    seen.current = returns;
  }, [returns]);
}
