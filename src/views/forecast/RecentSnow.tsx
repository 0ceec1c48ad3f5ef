import { Block, Wrap } from '../../components/layout';
import { Caption } from '../../components/Text';
import { selectForecasts } from '../../store/forecasts/selectors';
import { recentSnowAt } from '../../store/rainfall/recentSnow';
import type { RootState } from '../../store/state';
import { startOfHour } from '../../store/trail/calendar';
import { useUnits } from '../useUnits';
import { Pills } from './Pills';
import { recentSnowPillsOf } from './words';

export const selectRecentSnowAt = (state: RootState, placeId: string) =>
  recentSnowAt(placeId, startOfHour(state.session.now), selectForecasts(state), state.rainfall);

export function RecentSnow({ inches }: { inches: number | null }) {
  const units = useUnits();
  if (inches === null) return null;
  return (
    <Block testID="recent-snow">
      <Wrap>
        <Pills pills={recentSnowPillsOf(inches, units)} />
        <Caption>An estimate of what fell in 3 days</Caption>
      </Wrap>
    </Block>
  );
}
