import uniq from 'lodash/uniq';
import { shallowEqual } from 'react-redux';
import { Link } from '../../components/buttons';
import { Inset } from '../../components/layout';
import { selectForecastAt } from '../../store/forecasts/selectors';
import { useAppSelector } from '../../store/hooks';
import { SOURCES, type SourceId } from '../../store/sources/catalogue';

export function Credit({ sourceId }: { sourceId: SourceId }) {
  const { text, url } = SOURCES[sourceId].credit;
  return <Link url={url}>{text}</Link>;
}

/** The sources' terms want their credit beside their data, and linked. */
export function Credits({ places }: { places: readonly { id: string }[] }) {
  const sourceIds = useAppSelector(
    state => uniq(places.flatMap(({ id }) => selectForecastAt(state, id)?.sourceId ?? [])),
    shallowEqual,
  );
  return (
    <Inset>
      {sourceIds.map(id => (
        <Credit key={id} sourceId={id} />
      ))}
    </Inset>
  );
}
