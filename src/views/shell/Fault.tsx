import { ScrollView } from 'react-native';
import { Button } from '../../components/buttons';
import { EmptyState } from '../../components/EmptyState';
import { Caption } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectHasPlan } from '../../store/plan/selectors';
import { setPlanAside } from '../../store/plan/thunks';
import { useShare } from './useShare';

type Props = { error: Error; screen: string; isOfPlan: boolean; onRetry(): void };

/** Stands in for a screen that has thrown. Its text leaves the phone only by Share. */
export function Fault({ error, screen, isOfPlan, onRetry }: Props) {
  const dispatch = useAppDispatch();
  const share = useShare();
  const hasPlan = useAppSelector(selectHasPlan);
  const report = [`Trail Weather Forecast, ${screen}`, String(error), error.stack].join('\n');
  function setAside() {
    dispatch(setPlanAside());
    onRetry();
  }
  return (
    <ScrollView>
      <EmptyState
        isProblem
        icon="alert"
        title="A fault in the app stopped this screen."
        detail="Your saved forecasts are still on this phone."
      >
        <Button label="Try again" onPress={onRetry} />
        {isOfPlan && hasPlan && (
          <Button mode="outlined" label="Set the plan aside" onPress={setAside} />
        )}
        <Button mode="text" label="Share the error" onPress={() => share(report)} />
        <Caption numberOfLines={3}>{String(error)}</Caption>
      </EmptyState>
    </ScrollView>
  );
}
