import { IconButton } from '../../components/buttons';
import { Block, Fill, Line } from '../../components/layout';
import { Announced, Caption, Figure, Label } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import {
  isApproximate,
  isNearTrail,
  isOnTrail,
  type Fix,
  type SearchStatus,
} from '../../store/location/fix';
import type { Units } from '../../store/settings/settings';
import { MINUTE_MS } from '../../store/trail/calendar';
import { DIRECTION_NAMES, formatDistance, formatMile, joined } from '../format';
import { formatAge } from '../formatTime';
import { useUnits } from '../useUnits';
import { OpenSettings } from './NoFix';

const METRES_PER_MILE = 1609.344;
const CURRENT_FOR_MS = 10 * MINUTE_MS;

function describePosition(fix: Fix, isCurrent: boolean, units: Units) {
  const you = `You ${isCurrent ? 'are' : 'were'}${isApproximate(fix) ? ' roughly' : ''}`;
  const mile = `mile\u00A0${formatMile(fix.mile, units)}`;
  if (isOnTrail(fix)) return `${you} at ${mile}`;
  return `${you} ${formatDistance(fix.offTrailMi)} off the trail${isNearTrail(fix) ? `, near ${mile}` : ''}`;
}

type Props = { fix: Fix; status: SearchStatus; onLocate(): void };

/** How old and how good the position behind Nearby's list is. */
export function FixLine({ fix, status, onLocate }: Props) {
  const units = useUnits();
  const age = useAppSelector(({ session }) => formatAge(session.now - fix.at));
  const isCurrent = useAppSelector(({ session }) => session.now - fix.at <= CURRENT_FOR_MS);
  const direction = useAppSelector(({ settings }) => settings.direction);
  const isRough = isApproximate(fix);
  const within = formatDistance(fix.accuracyM / METRES_PER_MILE);
  return (
    <Block>
      <Line>
        <Fill>
          <Figure>{describePosition(fix, isCurrent, units)}</Figure>
          <Label>{joined(`Located ${age}`, status === 'seeking' && 'Locating again…')}</Label>
          {status === 'unavailable' && <Announced tone="warning">Location unavailable</Announced>}
          <Caption>
            {isNearTrail(fix)
              ? `Ahead is ${DIRECTION_NAMES[direction]}.`
              : 'Distances are straight-line. The trail is longer.'}
          </Caption>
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
