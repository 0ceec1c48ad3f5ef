import { Button } from '../../components/buttons';
import { Block, Grow, Wrap } from '../../components/layout';
import { Text } from '../../components/Text';
import { useAppDispatch } from '../../store/hooks';
import { changeDirection } from '../../store/plan/thunks';
import { milesBetween } from '../../store/trail/miles';
import { isSite, placeWithId } from '../../store/trail/places';
import { REACH_MI, type Range } from '../../store/trail/range';
import { DIRECTION_NAMES } from '../format';
import { useUnits } from '../useUnits';

/** Near the end that the app is heading for, the hiker may well be setting out from it. */
export function DirectionOffer({ range }: { range: Range }) {
  const dispatch = useAppDispatch();
  const { origin } = useUnits();
  const { direction, fromMile, toMile, aheadIds } = range;
  const countsFromThere = origin === 'katahdin' && direction === 'NOBO';
  const isNearEnd = milesBetween(fromMile, toMile) < REACH_MI;
  const isLastSite = !aheadIds.map(placeWithId).some(isSite);
  if (!isNearEnd || !(countsFromThere || isLastSite)) return null;
  const other = direction === 'NOBO' ? 'SOBO' : 'NOBO';
  return (
    <Block>
      <Wrap>
        <Grow>
          <Text>The trail soon ends {DIRECTION_NAMES[direction]}. Starting from this end?</Text>
        </Grow>
        <Button
          label={`Hike ${DIRECTION_NAMES[other]}`}
          onPress={() => dispatch(changeDirection(other))}
        />
      </Wrap>
    </Block>
  );
}
