import { Button } from '../../components/buttons';
import { Block, Wrap } from '../../components/layout';
import { Caption, Title } from '../../components/Text';
import { worstAgeOf } from '../../store/forecasts/forecast';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { Advice } from '../../store/plan/advice';
import { followAdvice, takeZero } from '../../store/plan/thunks';
import { describeAdvice, isTiming } from '../ahead/adviceWords';
import { formatAge, formatShortClock } from '../formatTime';

/** When to leave, with the forecast's age, and the one tap that applies it. */
export function RidgeAdvice({ advice, date }: { advice: Advice; date: string }) {
  const dispatch = useAppDispatch();
  const age = useAppSelector(({ session }) => formatAge(worstAgeOf(advice.forecasts, session)));
  const label = isTiming(advice) ? `Leave at ${formatShortClock(advice.leaveAt)}` : 'Take a zero';
  const apply = () =>
    dispatch(isTiming(advice) ? followAdvice(date, advice.leaveAt) : takeZero(date, true));
  return (
    <Block testID="ridge-advice" ground="warningGround">
      <Title>{describeAdvice(advice)}</Title>
      <Wrap>
        <Button mode="outlined" label={label} onPress={apply} />
        <Caption>By a forecast updated {age}</Caption>
      </Wrap>
    </Block>
  );
}
