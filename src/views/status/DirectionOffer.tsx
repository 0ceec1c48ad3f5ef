import { Button } from '../../components/buttons';
import { Block, Grow, Wrap } from '../../components/layout';
import { Text } from '../../components/Text';
import { useAppDispatch } from '../../store/hooks';
import { changeDirection } from '../../store/plan/thunks';
import { milesBetween } from '../../store/trail/miles';
import { isSite, placeWithId } from '../../store/trail/places';
import { oppositeOf, REACH_MI, type Direction, type Range } from '../../store/trail/range';
import { DIRECTION_NAMES } from '../format';
import { useUnits } from '../useUnits';

export function TurnOffer({ reason, to }: { reason: string; to: Direction }) {
  const dispatch = useAppDispatch();
  return (
    <Block>
      <Wrap>
        <Grow>
          <Text>{reason}</Text>
        </Grow>
        <Button
          label={`Hike ${DIRECTION_NAMES[to]}`}
          onPress={() => dispatch(changeDirection(to))}
        />
      </Wrap>
    </Block>
  );
}

/** Near the end that the app is heading for, the hiker may well be setting out from it. */
export function DirectionOffer({ range }: { range: Range }) {
  const { origin } = useUnits();
  const { direction, fromMile, toMile, aheadIds } = range;
  const countsFromThere = origin === 'katahdin' && direction === 'NOBO';
  const isNearEnd = milesBetween(fromMile, toMile) < REACH_MI;
  const isLastSite = !aheadIds.map(placeWithId).some(isSite);
  if (!isNearEnd || !(countsFromThere || isLastSite)) return null;
  const reason = `The trail soon ends ${DIRECTION_NAMES[direction]}. Starting from this end?`;
  return <TurnOffer reason={reason} to={oppositeOf(direction)} />;
}
