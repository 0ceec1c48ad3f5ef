import { Button } from '../../components/buttons';
import { EmptyState } from '../../components/EmptyState';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { changeFinish } from '../../store/plan/route/edits';
import { selectHasFinished } from '../../store/plan/selectors';
import { editPlan } from '../../store/plan/thunks';

/** What follows the last day, once the hiker has got there. */
export function PlanEnd({ hasDays }: { hasDays: boolean }) {
  const dispatch = useAppDispatch();
  if (useAppSelector(selectHasFinished)) {
    return (
      <EmptyState
        icon="flag-checkered"
        title="This is your finish."
        detail="The next 100 miles are kept up to date too."
      >
        <Button label="Go on from here" onPress={() => dispatch(editPlan(changeFinish(null)))} />
      </EmptyState>
    );
  }
  const detail = 'Tap the line above for a new start, or to turn round.';
  return (
    !hasDays && <EmptyState icon="flag-checkered" title="The trail ends here." detail={detail} />
  );
}
