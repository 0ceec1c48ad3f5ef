import { createServices } from '../../src/store/services';
import { createDevice } from '../support/device';
import { MOUNTAINEER } from '../support/sites';

// The one test with no HTTP: its address is the real provider's, which tests never call.
test.each([undefined, ''])(
  'with the build variables %p, the provider is asked with no key',
  async unset => {
    const fetch = jest.spyOn(global, 'fetch').mockRejectedValue(new TypeError('no signal'));
    const { provider, isSample } = createServices(createDevice().boot(), {
      baseUrl: unset,
      apiKey: unset,
    });
    await provider.fetchForecast(MOUNTAINEER, new AbortController().signal);

    const [address, query] = fetch.mock.lastCall[0].split('?');
    expect(address).toBe(
      `https://weather.visualcrossing.com/VisualCrossingWebServices/rest/services/timeline/${MOUNTAINEER.lat},${MOUNTAINEER.lon}`,
    );
    expect(query).not.toContain('key');
    expect(isSample).toBe(false);
  },
);
