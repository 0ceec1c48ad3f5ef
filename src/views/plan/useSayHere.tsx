import { useState } from 'react';
import { Button } from '../../components/buttons';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { bothTimesAt } from '../../store/plan/route/answers';
import type { Spot } from '../../store/plan/route/spot';
import { sayHere } from '../../store/plan/thunks';

/** `say` tells the plan where the hiker is. On Katahdin, which is passed twice, it brings up `question` first. */
export function useSayHere(onSaid?: () => void) {
  const dispatch = useAppDispatch();
  const direction = useAppSelector(state => state.settings.direction);
  const [doubt, setDoubt] = useState<{ times: Spot[]; isOffTrail: boolean }>();
  const dismiss = () => setDoubt(undefined);
  function tell(spot: Spot, isOffTrail: boolean) {
    dismiss();
    dispatch(sayHere(spot, isOffTrail));
    onSaid?.();
  }
  function say(spot: Spot, isOffTrail = false) {
    const times = bothTimesAt(spot, direction);
    if (times) setDoubt({ times, isOffTrail });
    else tell(spot, isOffTrail);
  }
  const question = doubt?.times.map((spot, at) => {
    const atFoot = at === 0 ? 'Before the climb' : 'After the climb';
    const onSlope = at === 0 ? 'Going up' : 'Going down';
    const label = spot.siteId ? atFoot : onSlope;
    return <Button key={label} label={label} onPress={() => tell(spot, doubt.isOffTrail)} />;
  });
  return { say, question, dismiss };
}
