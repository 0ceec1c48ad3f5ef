/** The forecast sources that a build can offer. `sources/catalogue.ts` says what each is. */
export const SOURCE_IDS = ['visualcrossing', 'noaa'] as const;

export type SourceId = (typeof SOURCE_IDS)[number];
