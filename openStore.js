import Geolocation from '@react-native-community/geolocation';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { Platform } from 'react-native';
import { createStore } from './src/store/createStore';
import { createServices } from './src/store/services';

const BUILD = {
  forecastUrl: process.env.FORECAST_URL,
  openMeteoUrl: process.env.OPEN_METEO_URL,
  alertsUrl: process.env.ALERTS_URL,
  apiKey: process.env.VISUAL_CROSSING_KEY,
};

/** The store, on the real device. */
export function openStore(storage) {
  const device = {
    os: Platform.OS,
    storage,
    gps: Geolocation,
    XMLHttpRequest,
    now: Date.now,
    keepAwake: isNeeded => (isNeeded ? activateKeepAwake() : deactivateKeepAwake()),
  };
  return createStore(createServices(device, BUILD));
}
