import max from 'lodash/max';
import min from 'lodash/min';
import { sumOfInches } from '../trail/inches';
import { COVERS, type Cover, type Day, type Figures, type Hour, type Report } from './forecast';

// Everything from a source or from the disk passes through here. An impossible value is missing.

const HUMIDITY_MATTERS_FROM_F = 75;

type Raw<Shape> = Partial<Record<keyof Shape, unknown>>;

export const within = (value: unknown, least: number, most: number) =>
  typeof value === 'number' && value >= least && value <= most ? value : null;

const temperature = (value: unknown) => within(value, -80, 130);

const yesOrNo = (value: unknown) => (typeof value === 'boolean' ? value : null);

const reportOf = (raw: Raw<Report>): Report => ({
  cover: COVERS.includes(raw.cover as Cover) ? (raw.cover as Cover) : null,
  saysWet: raw.saysWet === true,
  saysRain: raw.saysRain === true,
  saysSnow: raw.saysSnow === true,
  saysIce: yesOrNo(raw.saysIce),
  saysThunder: yesOrNo(raw.saysThunder),
  chance: within(raw.chance, 0, 100),
  amountIn: within(raw.amountIn, 0, 60),
  snowIn: within(raw.snowIn, 0, 60),
  windMph: within(raw.windMph, 0, 250),
  windDirDeg: within(raw.windDirDeg, 0, 360),
  gustMph: within(raw.gustMph, 0, 250),
});

export function toHour(time: number, raw: Raw<Hour>): Hour {
  const tempF = temperature(raw.tempF);
  return Object.assign(reportOf(raw), {
    time,
    tempF,
    humidity: (tempF ?? 0) >= HUMIDITY_MATTERS_FROM_F ? within(raw.humidity, 0, 100) : null,
    thunderChance: within(raw.thunderChance, 0, 100),
    isObserved: raw.isObserved === true,
  });
}

export function toDay(date: string, raw: Raw<Day>): Day {
  const highF = temperature(raw.highF);
  const lowF = temperature(raw.lowF);
  const isUpsideDown = highF !== null && lowF !== null && highF < lowF;
  return Object.assign(reportOf(raw), {
    date,
    highF: isUpsideDown ? null : highF,
    lowF: isUpsideDown ? null : lowF,
  });
}

type Figure = keyof Figures | 'tempF';

export const highest = (hours: Hour[], figure: Figure) =>
  max(hours.map(hour => hour[figure])) ?? null;
export const lowest = (hours: Hour[], figure: Figure) =>
  min(hours.map(hour => hour[figure])) ?? null;

export function total(amounts: (number | null)[]) {
  const known = amounts.filter(amount => amount !== null);
  return known.length > 0 ? sumOfInches(known) : null;
}
