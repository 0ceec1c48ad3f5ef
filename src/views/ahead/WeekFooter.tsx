import { memo } from 'react';
import { useAppSelector } from '../../store/hooks';
import { selectRangeAhead } from '../../store/plan/selectors';
import { placeWithId } from '../../store/trail/places';
import { idsIn, type Range } from '../../store/trail/range';
import { describeCheck } from '../alerts/AlertCheckLine';
import { Credits, HigherSummits } from '../forecast/Credits';
import { DirectionOffer } from '../status/DirectionOffer';
import { selectCheckedIds } from './PlanStatus';

const NOTE = "Hazards are by this app's own thresholds, and do not replace official warnings.";

export const WeekFooter = memo(({ range, hasFallen }: { range: Range; hasFallen: boolean }) => {
  const places = idsIn(range).map(placeWithId);
  const check = useAppSelector(state => describeCheck(state, selectCheckedIds(state)));
  const ahead = useAppSelector(selectRangeAhead);
  return (
    <>
      <DirectionOffer range={ahead} />
      <HigherSummits places={places} />
      <Credits places={places} note={`${check} ${NOTE}`.trim()} hasFallen={hasFallen} />
    </>
  );
});
