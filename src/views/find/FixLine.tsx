import { IconButton } from '../../components/buttons';
import { Block, Fill, Line } from '../../components/layout';
import { Announced, Caption, Figure, Label } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { isApproximate, isOnTrail, type Fix, type SearchStatus } from '../../store/location/fix';
import { formatDistance, formatMile, joined } from '../format';
import { formatAge } from '../formatTime';
import { useUnits } from '../useUnits';
import { OpenSettings } from './NoFix';

const METRES_PER_MILE = 1609.344;

type Props = { fix: Fix; status: SearchStatus; onLocate(): void };

/** How old and how good the position behind Nearby's list is. */
export function FixLine({ fix, status, onLocate }: Props) {
  const mile = formatMile(fix.mile, useUnits());
  const age = useAppSelector(state => formatAge(state.session.now - fix.at));
  const isRough = isApproximate(fix);
  const within = formatDistance(fix.accuracyM / METRES_PER_MILE);
  return (
    <Block>
      <Line>
        <Fill>
          <Figure>{isOnTrail(fix) && `You are ${isRough ? 'roughly ' : ''}at mile ${mile}`}</Figure>
          <Label>{joined(`Located ${age}`, status === 'seeking' && 'Locating again…')}</Label>
          {status === 'unavailable' && <Announced tone="warning">Location unavailable</Announced>}
          {!isOnTrail(fix) && <Caption>Distances are straight-line. The trail is longer.</Caption>}
        </Fill>
        <IconButton icon="crosshairs-gps" label="Locate again" tone="accent" onPress={onLocate} />
      </Line>
      <Announced tone="warning">
        {isRough &&
          `Your position is approximate, to within ${within}. Turn on precise location for better distances.`}
      </Announced>
      {isRough && <OpenSettings />}
    </Block>
  );
}
