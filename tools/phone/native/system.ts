// What the app asks of the phone itself.
import type { Host } from '../host';
import { withConstants } from './runtime';

const FIX_MS = 100;

type Answer = (...values: unknown[]) => void;

export function createSystemModules({ handset, world, loop, emit, seen }: Host) {
  const soon = (value: unknown) => new Promise(resolve => loop.later(() => resolve(value)));
  const answerNo = (answer: Answer) => answer(false);
  const announceForAccessibility = (text: string) => seen.announcements.push(text);
  let colorScheme: string = handset.scheme;
  return {
    AppState: {
      ...withConstants({ initialAppState: 'active' }),
      getCurrentAppState: (answer: Answer) => loop.later(() => answer({ app_state: 'active' })),
    },
    Appearance: {
      getColorScheme: () => colorScheme,
      setColorScheme(choice: string) {
        const was = colorScheme;
        colorScheme = choice === 'light' || choice === 'dark' ? choice : handset.scheme;
        if (colorScheme !== was) emit('appearanceChanged', { colorScheme });
      },
    },
    StatusBarManager: withConstants({ HEIGHT: handset.insets.top, DEFAULT_BACKGROUND_COLOR: 0 }),
    DeviceEventManager: { invokeDefaultBackPressHandler: () => (seen.hasExited = true) },
    PermissionsAndroid: { checkPermission: () => soon(true) },
    RNCGeolocation: {
      getCurrentPosition(_options: object, answer: Answer) {
        const coords = {
          latitude: world.position.lat,
          longitude: world.position.lon,
          accuracy: 10,
        };
        loop.later(() => answer({ coords, timestamp: world.now() }), FIX_MS);
      },
    },
    ReactNativeKCKeepAwake: {
      activate: () => (seen.isScreenHeld = true),
      deactivate: () => (seen.isScreenHeld = false),
    },
    ShareModule: {
      share({ message }: { message: string }) {
        seen.shared.push(message);
        return soon({ action: 'sharedAction' });
      },
    },
    ActionSheetManager: {
      showShareActionSheetWithOptions(
        { message }: { message: string },
        _fail: Answer,
        done: Answer,
      ) {
        seen.shared.push(message);
        loop.later(() => done(true));
      },
    },
    IntentAndroid: { getInitialURL: () => soon(null) },
    LinkingManager: { getInitialURL: () => soon(null) },
    AccessibilityInfo: { announceForAccessibility, isReduceMotionEnabled: answerNo },
    AccessibilityManager: {
      announceForAccessibility,
      getCurrentReduceMotionState: answerNo,
      getCurrentPrefersCrossFadeTransitionsState: answerNo,
    },
  };
}
