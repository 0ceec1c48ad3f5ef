import sum from 'lodash/sum';

/** To a thousandth, so that ten tenths of an inch make an inch. */
export const sumOfInches = (amounts: number[]) => Math.round(sum(amounts) * 1000) / 1000;
