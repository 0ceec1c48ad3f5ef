import { Button } from '../../components/buttons';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { bringPlanBack } from '../../store/plan/thunks';

/** Only after a fault, when the hiker has set a plan aside. */
export function BringBackPlan() {
  const dispatch = useAppDispatch();
  const hasOne = useAppSelector(({ plansAside }) => plansAside.items.length > 0);
  const press = () => dispatch(bringPlanBack());
  return hasOne && <Button mode="outlined" label="Bring back the plan set aside" onPress={press} />;
}
