import type { SourceId } from '../session/sourceIds';

export interface SourceInfo {
  name: string;
  /** What sets it apart, for Settings. */
  offers: string;
  credit: { text: string; url: string };
  /** How many requests may run at once. */
  width: number;
  /** The most places that share a request. */
  batchSize: number;
  /** High points are asked of such a source first. */
  givesThunderChance: boolean;
  /** And on a weak link, all but the opened place. */
  hasSmallReplies: boolean;
}

/** What is known of each source, whether or not this build can reach it. */
export const SOURCES: Record<SourceId, SourceInfo> = {
  visualcrossing: {
    name: 'Visual Crossing',
    offers: '15 days',
    credit: {
      text: 'Weather data provided by Visual Crossing',
      url: 'https://www.visualcrossing.com/',
    },
    width: 4,
    batchSize: 1,
    givesThunderChance: false,
    hasSmallReplies: false,
  },
  noaa: {
    name: 'NOAA',
    offers: '10 days and a quicker save',
    credit: { text: 'Weather data by Open-Meteo.com', url: 'https://open-meteo.com/' },
    // The server runs one at a time; the one waiting behind it keeps the link busy.
    width: 2,
    batchSize: 12,
    givesThunderChance: true,
    hasSmallReplies: true,
  },
};

/** Whose server gives the rain at fords and the snow that has fallen, and is credited for it. */
export const RAIN_SOURCE: SourceId = 'noaa';
