import sum from 'lodash/sum';

/** Without floating point's error, so that ten tenths of an inch make an inch. */
export const sumOfInches = (amounts: number[]) => Math.round(sum(amounts) * 1e6) / 1e6;
