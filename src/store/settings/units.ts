import type { Units } from './settings';

// Values are stored in °F, mph and inches, and each is rounded once: here.

export const KMH_PER_MPH = 1.609;
const MM_PER_IN = 25.4;

const toPlaces = (value: number, places: number) => Number(value.toFixed(places));

/** Never −0. */
export const degreesIn = (units: Units, tempF: number) =>
  Math.round(units.temp === 'F' ? tempF : ((tempF - 32) * 5) / 9) + 0;

export const speedIn = (units: Units, mph: number) =>
  Math.round(units.wind === 'mph' ? mph : mph * KMH_PER_MPH);

export const rainAmountIn = (units: Units, inches: number) =>
  units.temp === 'F'
    ? { figure: toPlaces(inches, 2), unit: 'in' }
    : { figure: toPlaces(inches * MM_PER_IN, inches < 0.4 ? 1 : 0), unit: 'mm' };

export const snowDepthIn = (units: Units, inches: number) =>
  units.temp === 'F'
    ? { figure: toPlaces(inches, 1), unit: 'in' }
    : { figure: toPlaces((inches * MM_PER_IN) / 10, 1), unit: 'cm' };

/** It is only an estimate, so it is given whole. */
export function fallenSnowIn(units: Units, inches: number) {
  const { figure, unit } = snowDepthIn(units, inches);
  return { figure: Math.round(figure), unit };
}
