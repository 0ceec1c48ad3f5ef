import { useState } from 'react';
import { Button } from '../../components/buttons';
import { Dialog } from '../../components/Dialog';
import { Block, Wrap } from '../../components/layout';
import { OptionGrid } from '../../components/OptionGrid';
import { Muted, Text } from '../../components/Text';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import type { PlanDay } from '../../store/plan/days';
import { isWalk, type Leg } from '../../store/plan/legs';
import { selectNow } from '../../store/plan/selectors';
import { sunAt } from '../../store/plan/stops';
import { chooseLeaving, takeZero } from '../../store/plan/thunks';
import { instantOf, trailDate } from '../../store/trail/calendar';
import { isTiming } from '../ahead/adviceWords';
import { summarizeFords } from '../ahead/fordWords';
import { LEAVING_OPTIONS } from '../ahead/options';
import { Phrases } from '../ahead/Phrases';
import { describeMet, describeWalk } from '../ahead/words';
import { DOT, joined } from '../format';
import { formatClock, formatShortClock } from '../formatTime';
import { useUnits } from '../useUnits';

function Leaving({ leg, now }: { leg: Leg; now: number }) {
  const dispatch = useAppDispatch();
  const [isPicking, setPicking] = useState(false);
  const options = LEAVING_OPTIONS.map(({ value, label }) => ({
    value: instantOf(leg.date, value),
    label,
  })).filter(({ value }) => value > now);
  function pick(time: number) {
    dispatch(chooseLeaving(leg.date, time));
    setPicking(false);
  }
  const label = isWalk(leg) ? `Leave ${formatShortClock(leg.departsAt)}` : 'Leave at…';
  return (
    <>
      {options.length > 0 && (
        <Button icon="clock-outline" label={label} onPress={() => setPicking(true)} />
      )}
      {leg.date === trailDate(now) && (
        <Button
          mode="text"
          label="Leave now"
          onPress={() => dispatch(chooseLeaving(leg.date, 'now'))}
        />
      )}
      {isPicking && (
        <Dialog title="Time of leaving" onCancel={() => setPicking(false)}>
          <OptionGrid
            label="Time of leaving"
            options={options}
            value={leg.departsAt}
            onPick={pick}
          />
        </Dialog>
      )}
    </>
  );
}

/** The day in words, and what may be changed about it. A walk that has ended is not moved. */
export function DayFacts({ day }: { day: PlanDay }) {
  const dispatch = useAppDispatch();
  const units = useUnits();
  const now = useAppSelector(selectNow);
  const { leg, weather, before } = day;
  const { date } = leg;
  const sun = sunAt(leg.to, date);
  const isZero = leg.rest === 'zero';
  const isOver = isWalk(leg) && leg.arrivesAt <= now;
  const adviceOffersZero = day.advice && !isTiming(day.advice);
  const early = before ? describeMet(before, date, units) : [];
  return (
    <Block>
      <Phrases
        phrases={[
          ...early.map(phrase => ({ ...phrase, text: `Before leaving: ${phrase.text}` })),
          ...describeMet(weather, date, units),
          ...summarizeFords(day.fordings),
        ]}
      />
      <Muted>
        <Text heavy>{describeWalk(day)}</Text>
        <Text heavy tone="warning">
          {day.arrivesAfterDark && ', after\u00A0dark'}
        </Text>
        {DOT + joined(`Sunset\u00A0${formatClock(sun.set)}`, `Dark\u00A0${formatClock(sun.dark)}`)}
      </Muted>
      {!isOver && (
        <Wrap>
          {!isZero && <Leaving leg={leg} now={now} />}
          {(isZero || isWalk(leg)) && !adviceOffersZero && (
            <Button
              mode="text"
              label={isZero ? 'Walk this day' : 'Take a zero'}
              onPress={() => dispatch(takeZero(date, !isZero))}
            />
          )}
        </Wrap>
      )}
    </Block>
  );
}
