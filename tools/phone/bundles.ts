import { readFileSync } from 'node:fs';
import { PLATFORMS, writeBundle, type Platform } from '../releaseBundle';
import { BUILT_IN_ORIGIN } from './native/network';

export const bundleFileOf = (platform: Platform) => `build/phone/${platform}.bundle`;

const VARIABLES = {
  FORECAST_URL: `${BUILT_IN_ORIGIN}/timeline`,
  OPEN_METEO_URL: `${BUILT_IN_ORIGIN}/open-meteo`,
  ALERTS_URL: `${BUILT_IN_ORIGIN}/alerts`,
  VISUAL_CROSSING_KEY: '',
};

export const readBundle = (platform: Platform) => readFileSync(bundleFileOf(platform), 'utf8');

/** A release bundle that is pointed at the stand-in. */
export const writePhoneBundle = (platform: Platform) =>
  writeBundle(platform, bundleFileOf(platform), VARIABLES);

export default function writeBundles() {
  PLATFORMS.forEach(writePhoneBundle);
}
