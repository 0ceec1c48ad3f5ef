import { useState } from 'react';
import { Button } from '../../components/buttons';
import { Announced } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { changeFinish } from '../../store/plan/route/edits';
import type { Spot } from '../../store/plan/route/spot';
import { selectSpot } from '../../store/plan/selectors';
import { changeDirection, editPlan } from '../../store/plan/thunks';
import type { Thunk } from '../../store/thunk';
import { milesAhead } from '../../store/trail/miles';
import { oppositeOf } from '../../store/trail/range';
import { callSpot } from '../ahead/words';
import { DIRECTION_NAMES } from '../format';
import { useUnits } from '../useUnits';
import { SpotField } from './SpotField';

/** A finish that lies behind offers to turn round. */
export function FinishPage({ onApply }: { onApply(change: Thunk): void }) {
  const units = useUnits();
  const hereMile = useAppSelector(state => selectSpot(state)?.mile ?? 0);
  const direction = useAppSelector(state => state.settings.direction);
  const hasFinish = useAppSelector(state => state.plan.finish !== null);
  const [refused, setRefused] = useState<Spot>();
  const milesTo = ({ mile }: Spot) => milesAhead(hereMile, mile, direction);
  const other = oppositeOf(direction);
  function pick(finish: Spot) {
    if (milesTo(finish) > 0) onApply(editPlan(changeFinish(finish)));
    else setRefused(finish);
  }
  return (
    <>
      {refused && (
        <Announced tone="error">
          {milesTo(refused) === 0
            ? 'That is where you start.'
            : `Going ${DIRECTION_NAMES[direction]}, ${callSpot(refused, units)} is behind you.`}
        </Announced>
      )}
      {refused && milesTo(refused) < 0 && (
        <Button
          label={`Hike ${DIRECTION_NAMES[other]} to it`}
          onPress={() => onApply(changeDirection(other, changeFinish(refused)))}
        />
      )}
      <SpotField action="Finish" onPick={pick} />
      {hasFinish && (
        <Button
          mode="text"
          label="No finish"
          onPress={() => onApply(editPlan(changeFinish(null)))}
        />
      )}
    </>
  );
}
