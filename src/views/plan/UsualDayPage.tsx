import { OptionGrid } from '../../components/OptionGrid';
import { Muted } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { changeUsualDay } from '../../store/plan/route/edits';
import { speedOf, type UsualDay } from '../../store/plan/route/plan';
import { hasSetOut } from '../../store/plan/route/whereabouts';
import { selectWhereabouts } from '../../store/plan/selectors';
import { editPlan } from '../../store/plan/thunks';
import type { Thunk } from '../../store/thunk';
import { LEAVING_OPTIONS, MILE_OPTIONS, SPEED_OPTIONS } from './options';

const GRIDS = {
  pace: { options: MILE_OPTIONS, cellWidth: 48 },
  mph: { options: SPEED_OPTIONS, cellWidth: 56 },
  leavingHour: { options: LEAVING_OPTIONS },
};

type Props = { field: keyof UsualDay; label: string; onApply(change: Thunk): void };

export function UsualDayPage({ field, label, onApply }: Props) {
  const value = useAppSelector(({ plan }) => (field === 'mph' ? speedOf(plan) : plan[field]));
  const whereabouts = useAppSelector(selectWhereabouts);
  return (
    <>
      <Muted>
        {field === 'mph' &&
          'Miles an hour on the level, breaks included. Climbs and descents add to it.'}
      </Muted>
      <Muted>
        {whereabouts &&
          hasSetOut(whereabouts) &&
          'From tomorrow. Today keeps its stop, time and speed.'}
      </Muted>
      <OptionGrid
        label={label}
        value={value}
        {...GRIDS[field]}
        onPick={picked => onApply(editPlan(changeUsualDay({ [field]: picked })))}
      />
    </>
  );
}
