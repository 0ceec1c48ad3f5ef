import { readFileSync } from 'node:fs';
import { PLATFORMS, writeBundle, type Platform } from '../releaseBundle';
import { BUILT_IN_ORIGIN } from './native/network';

const fileOf = (platform: Platform) => `build/phone/${platform}.bundle`;

const VARIABLES = {
  FORECAST_URL: `${BUILT_IN_ORIGIN}/timeline`,
  OPEN_METEO_URL: `${BUILT_IN_ORIGIN}/open-meteo`,
  ALERTS_URL: `${BUILT_IN_ORIGIN}/alerts`,
  VISUAL_CROSSING_KEY: '',
};

export const readBundle = (platform: Platform) => readFileSync(fileOf(platform), 'utf8');

/** Both release bundles, pointed at the stand-in. */
export default function writeBundles() {
  PLATFORMS.forEach(platform => writeBundle(platform, fileOf(platform), VARIABLES));
}
