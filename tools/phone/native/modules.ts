import memoize from 'lodash/memoize';
import noop from 'lodash/noop';
import type { Host } from '../host';
import { createAnimated } from './animated';
import { createDom } from './dom';
import type { Fabric } from './fabric';
import { createNetworking } from './network';
import { createRuntimeModules, withConstants } from './runtime';
import { createStorage } from './storage';
import { createSystemModules } from './system';

/** Calls that a phone takes and that change nothing here. */
const IDLE_CALLS: Record<string, string> = {
  NativeAnimatedModule: `startOperationBatch finishOperationBatch dropAnimatedNode
    addAnimatedEventToView removeAnimatedEventFromView restoreDefaultValues stopAnimation
    connectAnimatedNodeToShadowNodeFamily startListeningToAnimatedNodeValue stopListeningToAnimatedNodeValue`,
  RNGestureHandlerModule: `createGestureHandler setGestureHandlerConfig configureRelations
    dropGestureHandler flushOperations`,
  NativeDOMCxx: 'setNativeProps',
  RNCGeolocation: 'setConfiguration',
  StatusBarManager: 'setStyle setHidden',
  KeyboardObserver: '',
  ImageLoader: '',
  RNSModule: '',
  RNSVGRenderableModule: '',
  RNSVGSvgViewModule: '',
  HeadlessJsTaskSupport: '',
  SoundManager: 'playTouchSound',
};
/** Any module that has events takes these. */
const LISTENING = 'addListener removeListeners';

/** Modules that the bundle looks for and does without. */
const ABSENT = [
  'PlatformLocalStorage',
  'RNC_AsyncSQLiteDBStorage',
  'BlobModule',
  'FrameRateLogger',
];

/** Methods that the bundle looks for and does without. */
const OPTIONAL = ['then', '$$typeof', 'queueAndExecuteBatchedOperations'];

/** The native modules, of which any call that is not known here is a complaint. */
export function createModules(host: Host, fabric: Fabric) {
  const working: Record<string, object> = {
    ...createRuntimeModules(host),
    ...createSystemModules(host),
    NativeDOMCxx: createDom(fabric),
    NativeAnimatedModule: createAnimated(host, fabric),
    Networking: createNetworking(host),
    RNCAsyncStorage: createStorage(host),
    RNCSafeAreaContext: withConstants({}),
    RNGestureHandlerModule: { getModuleId: () => 1, installUIRuntimeBindings: () => true },
  };

  const moduleNamed = memoize((name: string) => {
    if (!(name in working || name in IDLE_CALLS)) {
      if (!ABSENT.includes(name)) host.complain(`Unknown native module: ${name}`);
      return null;
    }
    const idle = `${LISTENING} ${IDLE_CALLS[name] ?? ''}`.split(/\s+/);
    return new Proxy(working[name] ?? {}, {
      get(methods, method) {
        if (method in methods || typeof method === 'symbol' || OPTIONAL.includes(method)) {
          return Reflect.get(methods, method);
        }
        if (idle.includes(method)) return noop;
        return () => host.complain(`Unknown native call: ${name}.${method}`);
      },
    });
  });
  return new Proxy({}, { get: (_, name) => moduleNamed(String(name)) });
}
