import { createServices } from '../../src/store/services';
import { createDevice } from '../support/device';
import { MOUNTAINEER } from '../support/sites';

// The fake phone cannot reach any address but loopback.
test.each([undefined, ''])(
  'with the build variables %p, the provider is asked with no key',
  async unset => {
    const device = createDevice();
    const { sources, isSample } = createServices(device.boot(), {
      forecastUrl: unset,
      apiKey: unset,
    });
    await sources[0].fetch([MOUNTAINEER], Date.now(), { cancel: new AbortController().signal });

    const [address, query] = device.network.urls[0].split('?');
    expect(address).toBe(
      `https://weather.visualcrossing.com/VisualCrossingWebServices/rest/services/timeline/${MOUNTAINEER.lat},${MOUNTAINEER.lon}`,
    );
    expect(query).not.toContain('key');
    expect(isSample).toBe(false);
  },
);

const SAMPLE = 'http://127.0.0.1:1/sample';

test.each([
  [{}, ['visualcrossing', 'noaa'], true, false],
  [{ openMeteoUrl: 'off' }, ['visualcrossing'], true, false],
  [{ forecastUrl: 'off', alertsUrl: 'off' }, ['noaa'], false, false],
  [{ forecastUrl: SAMPLE }, ['visualcrossing'], false, true],
  [{ openMeteoUrl: SAMPLE }, ['noaa'], false, true],
  [{ alertsUrl: SAMPLE }, [], true, true],
])(
  'a build with %j has the sources %j; alerts: %s; a sample: %s',
  (build, ids, hasAlerts, isSample) => {
    const services = createServices(createDevice().boot(), build);
    expect([
      services.sources.map(({ id }) => id),
      !!services.fetchAlerts,
      services.isSample,
    ]).toEqual([ids, hasAlerts, isSample]);
  },
);
