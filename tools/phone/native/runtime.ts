// The modules with which React Native starts itself.
import { readFileSync } from 'node:fs';
import { version } from 'react-native/package.json';
import { PIXELS_PER_DP, type Handset } from '../handset';
import type { Host } from '../host';

const FLAGS = 'node_modules/react-native/ReactCommon/react/featureflags/ReactNativeFeatureFlags';

type Exception = { message: string; stack: { methodName: string }[] };

export const withConstants = (constants: object) => ({ getConstants: () => constants });

/** A phone has them compiled in, so they are read from the C++. */
function featureFlags() {
  const source = ['Defaults', 'OverridesOSSStable'].map(part => readFileSync(`${FLAGS}${part}.h`));
  const flags = source.join().matchAll(/(\w+)\(\) override\s*\{\s*return ([\w.]+);/g);
  return Object.fromEntries(
    [...flags].map(([, name, value = '']) => [name, () => JSON.parse(value)]),
  );
}

function dimensionsOf({ os, width, height, fontScale }: Handset) {
  const scale = PIXELS_PER_DP;
  const inDp = { width, height, scale, fontScale };
  if (os === 'ios') return { window: inDp, screen: inDp };
  const inPixels = {
    ...inDp,
    width: width * scale,
    height: height * scale,
    densityDpi: 160 * scale,
  };
  return { windowPhysicalPixels: inPixels, screenPhysicalPixels: inPixels };
}

export function createRuntimeModules({ handset, world, loop, complain }: Host) {
  const [major, minor, patch] = version.split('.').map(Number);
  const system =
    handset.os === 'ios'
      ? { systemName: 'iOS', osVersion: '18.0', interfaceIdiom: 'phone' }
      : { Version: 35, Release: '15', uiMode: 'normal' };
  return {
    NativeReactNativeFeatureFlagsCxx: featureFlags(),
    NativeMicrotasksCxx: {
      queueMicrotask(work: () => void) {
        Promise.resolve()
          .then(work)
          .catch(error => complain(`Uncaught: ${error.stack ?? error}`));
      },
    },
    NativePerformanceCxx: {
      now: loop.uptime,
      timeOrigin: () => world.now() - loop.uptime(),
      getSupportedPerformanceEntryTypes: () => [],
    },
    NativeIdleCallbacksCxx: {},
    PlatformConstants: withConstants({ ...system, reactNativeVersion: { major, minor, patch } }),
    DeviceInfo: withConstants({ Dimensions: dimensionsOf(handset), isEdgeToEdge: true }),
    SourceCode: withConstants({ scriptURL: 'assets://index.bundle' }),
    I18nManager: withConstants({ isRTL: false, doLeftAndRightSwapInRTL: true }),
    ExceptionsManager: {
      reportException({ message, stack }: Exception) {
        const callers = stack.slice(0, 5).map(({ methodName }) => methodName);
        complain(`${message.split('\n')[0]} (in ${callers.join(' < ')})`);
      },
    },
  };
}
