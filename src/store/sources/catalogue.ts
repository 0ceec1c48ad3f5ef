import type { SourceId, SourceInfo } from './source';

/** What is known of each source, whether or not this build can reach it. */
export const SOURCES: Record<SourceId, SourceInfo> = {
  visualcrossing: {
    id: 'visualcrossing',
    name: 'Visual Crossing',
    credit: {
      text: 'Weather data provided by Visual Crossing',
      url: 'https://www.visualcrossing.com/',
    },
    width: 4,
    batchSize: 1,
  },
};
