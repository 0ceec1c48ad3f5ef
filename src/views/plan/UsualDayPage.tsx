import { OptionGrid } from '../../components/OptionGrid';
import { Muted } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { changeUsualDay } from '../../store/plan/route/edits';
import { speedOf, type UsualDay } from '../../store/plan/route/plan';
import { hasSetOut } from '../../store/plan/route/whereabouts';
import { selectWhereabouts } from '../../store/plan/selectors';
import { editPlan } from '../../store/plan/thunks';
import type { Units } from '../../store/settings/settings';
import type { Thunk } from '../../store/thunk';
import { WIND_UNIT_NAMES } from '../format';
import { useUnits } from '../useUnits';
import { LEAVING_OPTIONS, MILE_OPTIONS, speedOptionsIn } from './options';

const gridsIn = (units: Units) => ({
  pace: { options: MILE_OPTIONS, cellWidth: 48 },
  mph: { options: speedOptionsIn(units), cellWidth: 56 },
  leavingHour: { options: LEAVING_OPTIONS },
});

type Props = { field: keyof UsualDay; label: string; onApply(change: Thunk): void };

export function UsualDayPage({ field, label, onApply }: Props) {
  const units = useUnits();
  const value = useAppSelector(({ plan }) => (field === 'mph' ? speedOf(plan) : plan[field]));
  const whereabouts = useAppSelector(selectWhereabouts);
  return (
    <>
      <Muted>
        {field === 'mph' &&
          `In ${WIND_UNIT_NAMES[units.wind]} on the level, breaks included. Climbs and descents add time.`}
      </Muted>
      <Muted>
        {whereabouts &&
          hasSetOut(whereabouts) &&
          'From tomorrow. Today keeps its stop, time and speed.'}
      </Muted>
      <OptionGrid
        label={label}
        value={value}
        {...gridsIn(units)[field]}
        onPick={picked => onApply(editPlan(changeUsualDay({ [field]: picked })))}
      />
    </>
  );
}
