import { memo } from 'react';
import { Inset } from '../../components/layout';
import { placeWithId } from '../../store/trail/places';
import { idsIn, type Range } from '../../store/trail/range';
import { Credits, HigherSummits } from '../forecast/Credits';
import { DirectionOffer } from '../status/DirectionOffer';

const NOTE =
  "A row runs from that day's time of leaving until the next day's. Hazards are named by this " +
  "app's own thresholds, and do not replace official warnings.";

export const WeekFooter = memo(({ range, hasRain }: { range: Range; hasRain: boolean }) => {
  const places = idsIn(range).map(placeWithId);
  return (
    <>
      <DirectionOffer range={range} />
      <Inset>
        <HigherSummits places={places} />
      </Inset>
      <Credits places={places} note={NOTE} hasRain={hasRain} />
    </>
  );
});
