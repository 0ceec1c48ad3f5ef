import { addDays, DAY_MS, HOUR_MS, startOfHour, trailHour } from '../trail/calendar';
import { NIGHT_ENDS, nightAfter, summaryOn } from './daySummary';
import { lowest } from './figures';
import type { Clock, Forecast } from './forecast';
import { hoursBetween, withoutObserved } from './hours';
import { outlookOf } from './outlook';

/** How cold it is now and tonight, and the worst that will fall in the next 24 hours. */
export function headlineOf(forecast: Forecast, { now, today }: Clock) {
  const thisHour = startOfHour(now);
  const coming = withoutObserved(hoursBetween(forecast, thisHour, thisHour + DAY_MS));
  // If this hour has been observed, that was somewhere else: the next one stands for it.
  const [current] = coming.filter(({ time }) => time <= thisHour + HOUR_MS);
  const day = summaryOn(forecast, today);
  const nightLowF = day?.lowOf === 'night' ? day.lowF : null;
  const endingNight = withoutObserved(nightAfter(forecast, addDays(today, -1)));
  const { sky, spans } = outlookOf(coming);
  // Null is weather that has begun, or that does not end within the 24 hours.
  const [wetHours] = spans.map(({ from, to }) => ({
    from: from > thisHour ? from : null,
    to: to < thisHour + DAY_MS ? to : null,
  }));
  return {
    nowF: current?.tempF ?? null,
    tonightF: trailHour(now) < NIGHT_ENDS ? lowest(endingNight, 'tempF') : nightLowF,
    wet: sky && wetHours && { sky, ...wetHours },
  };
}
