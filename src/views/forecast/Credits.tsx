import union from 'lodash/union';
import uniq from 'lodash/uniq';
import { StyleSheet } from 'react-native';
import { shallowEqual } from 'react-redux';
import { WebLink } from '../../components/buttons';
import { Inset } from '../../components/layout';
import { Caption } from '../../components/Text';
import { selectForecastAt } from '../../store/forecasts/selectors';
import { useAppSelector } from '../../store/hooks';
import { RAIN_SOURCE, SOURCES } from '../../store/sources/catalogue';
import type { Place } from '../../store/trail/places';
import { isInWhites } from '../../store/trail/search';
import { space } from '../../styles/theme';

type Props = { places: Place[]; note?: string; hasFallen?: boolean };

/** The sources' terms want their credit beside their data, and linked. */
export function Credits({ places, note, hasFallen }: Props) {
  const sourceIds = useAppSelector(
    state => uniq(places.flatMap(({ id }) => selectForecastAt(state, id)?.sourceId ?? [])),
    shallowEqual,
  );
  const isAsked = useAppSelector(({ session }) => session.sourceIds.includes(RAIN_SOURCE));
  return (
    <Inset>
      <Caption style={styles.apart}>{note}</Caption>
      {union(sourceIds, hasFallen && isAsked ? [RAIN_SOURCE] : []).map(id => (
        <WebLink key={id} {...SOURCES[id].credit} />
      ))}
    </Inset>
  );
}

export const HigherSummits = ({ places }: { places: Place[] }) =>
  places.some(isInWhites) && (
    <Inset>
      <WebLink
        url="https://mountwashington.org/weather/higher-summits-forecast/"
        text="Wind here runs higher: see the Mount Washington Observatory"
      />
    </Inset>
  );

const styles = StyleSheet.create({
  apart: { marginTop: space.md },
});
