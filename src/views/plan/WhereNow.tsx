import { Dialog } from '../../components/Dialog';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectGuess } from '../../store/plan/selectors';
import type { Spot } from '../../store/plan/route/spot';
import { sayHere } from '../../store/plan/thunks';
import { SitesAround } from './SitesAround';
import { SpotField } from './SpotField';
import { StartByLocation } from './StartByLocation';

type Props = { onDone(): void; hasField?: boolean };

/** The ways to say "I'm here": the sites around the plan's guess, a fix, or a name. */
export function WhereNow({ onDone, hasField }: Props) {
  const dispatch = useAppDispatch();
  const guess = useAppSelector(selectGuess);
  function pick(spot: Spot) {
    dispatch(sayHere(spot));
    onDone();
  }
  return (
    <>
      {hasField && <SpotField action="I'm here" onPick={pick} />}
      {guess && <SitesAround here={guess} onPick={pick} />}
      <StartByLocation onStart={pick} />
    </>
  );
}

export const WhereNowDialog = ({ onClose }: { onClose(): void }) => (
  <Dialog title="Where are you now?" onCancel={onClose}>
    <WhereNow hasField onDone={onClose} />
  </Dialog>
);
