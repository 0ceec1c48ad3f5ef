import { HOUR_MS, instantOf, startOfHour } from './calendar';

/** From one instant or mile up to, but not including, another. */
export type Span = { from: number; to: number };

export const spanOfHour = ({ time }: { time: number }): Span => ({
  from: time,
  to: time + HOUR_MS,
});

export const spanOfDate = (date: string): Span => ({
  from: instantOf(date, 0),
  to: instantOf(date, 24),
});

/** The hours still to come, of which the one under way counts whole. */
export const leftOf = ({ from, to }: Span, now: number): Span => ({
  from: Math.max(from, startOfHour(now)),
  to,
});

/** In order, with those that touch made one. */
export function joinSpans(spans: Span[]) {
  const joined: Span[] = [];
  for (const { from, to } of [...spans].sort((a, b) => a.from - b.from)) {
    const last = joined.at(-1);
    if (last && from <= last.to) last.to = Math.max(last.to, to);
    else joined.push({ from, to });
  }
  return joined;
}

export const spansOf = (hours: { time: number }[]) => joinSpans(hours.map(spanOfHour));

export const overlap = (a: Span, b: Span) => a.from < b.to && b.from < a.to;

export const covers = (spans: Span[], time: number) =>
  spans.some(({ from, to }) => time >= from && time < to);
