import AsyncStorage from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import { createElement } from 'react';
import { AppRegistry, Platform } from 'react-native';
import { App } from './App';
import { name } from './app.json';
import { createStore } from './src/store/createStore';
import { createServices } from './src/store/services';

// Made once, outside React: Android can remount the root while requests are running.
const store = createStore(
  createServices(
    {
      os: Platform.OS,
      storage: AsyncStorage,
      gps: Geolocation,
      XMLHttpRequest,
      now: Date.now,
      keepAwake: isNeeded => (isNeeded ? activateKeepAwake() : deactivateKeepAwake()),
    },
    {
      forecastUrl: process.env.FORECAST_URL,
      openMeteoUrl: process.env.OPEN_METEO_URL,
      alertsUrl: process.env.ALERTS_URL,
      apiKey: process.env.VISUAL_CROSSING_KEY,
    },
  ),
);

AppRegistry.registerComponent(
  name,
  () =>
    ({ linking }) =>
      createElement(App, { store, linking }),
);
