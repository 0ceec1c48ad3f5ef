import { find, findField, nodeAt, windowInFront, type Target } from './eyes';
import { KEYBOARD_HEIGHT } from './handset';
import type { Launch } from './launch';
import { URGENCY } from './native/fabric';
import { ancestorsOf, isModal, isScroller, rectOf, textOf, type View } from './tree';

const TAP_MS = 60;
/** Longer than a double tap, and than a screen's transition. */
const PAUSE_MS = 700;
/** A tall row is touched near its top. */
const REACH_DP = 24;
const GESTURE = { undetermined: 0, began: 2, active: 4, ended: 5 };

type Point = { x: number; y: number };

/** Touches land on whatever lies under them, as on a phone. */
export function createFingers(running: () => Launch) {
  const root = () => running().fabric.root.node;
  const wait = (ms = PAUSE_MS) => running().host.loop.run(ms);
  const fire = (view: View, type: string, detail = {}) =>
    running().host.loop.perform(() => running().fabric.fire(view, type, detail, URGENCY.discrete));

  function touch(view: View, phase: 'Start' | 'End' | 'Cancel', { x, y }: Point) {
    const timestamp = running().host.loop.uptime();
    const finger = { identifier: 0, pageX: x, pageY: y, target: view.tag, timestamp };
    const down = phase === 'Start' ? [finger] : [];
    return fire(view, `topTouch${phase}`, { ...finger, touches: down, changedTouches: [finger] });
  }

  /** Scrolls it into view, or with `toTop`, to the top of its list. */
  async function reveal(target: Target, { toTop = false } = {}) {
    const { view } = find(root(), target);
    const list = ancestorsOf(view).find(({ node }) => isScroller(node));
    const rect = rectOf(view);
    const window = list && rectOf(list);
    if (!rect || !window) return;
    const below = rect.y - window.y;
    const isInView = below >= 0 && below + Math.min(rect.height, 2 * REACH_DP) <= window.height;
    if (isInView && !toTop) return;
    running().views.scrollTo(list, list.scrollY + below);
    await wait();
  }

  async function aimAt(target: Target) {
    await reveal(target);
    const { host, views } = running();
    const node = find(root(), target);
    const { x = 0, y = 0, width = 0, height = 0 } = rectOf(node.view) ?? {};
    const point = { x: x + width / 2, y: y + Math.min(height / 2, REACH_DP) };
    const touched = nodeAt(windowInFront(root()), point.x, point.y);
    const isCovered = views.hasKeyboard() && point.y > host.handset.height - KEYBOARD_HEIGHT;
    if (!touched || isCovered) throw new Error(`"${textOf(node)}" cannot be reached`);
    return { view: touched.view, point };
  }

  async function press({ view, point }: { view: View; point: Point }, holdMs: number) {
    await touch(view, 'Start', point);
    await wait(holdMs);
    await touch(view, 'End', point);
  }

  async function change(label: string, text: string) {
    const { view } = findField(root(), label);
    running().views.focus(view);
    await wait(TAP_MS);
    const eventCount = (view.node.props.mostRecentEventCount ?? 0) + 1;
    await fire(view, 'topChange', { text, eventCount });
  }

  return {
    wait,
    reveal,
    async tap(target: Target, { holdMs = TAP_MS } = {}) {
      await press(await aimAt(target), holdMs);
      await wait();
    },
    /** The second half lands on whatever the first has put there. */
    async doubleTap(target: Target) {
      const { view, point } = await aimAt(target);
      await press({ view, point }, TAP_MS);
      await wait(2 * TAP_MS);
      const second = nodeAt(windowInFront(root()), point.x, point.y);
      if (second) await press({ view: second.view, point }, TAP_MS);
      await wait();
    },
    /** Replaces a field's text, a letter at a time. */
    async type(label: string, text: string) {
      for (let length = 0; length <= text.length; length += 1) {
        await change(label, text.slice(0, length));
      }
      await wait();
    },
    /** The same all at once. */
    async retype(label: string, text: string) {
      await change(label, text);
      await wait();
    },
    async hideKeyboard() {
      running().views.focus(undefined);
      await wait();
    },
    /** Recognising a pan is native, so its detector is told the outcome. */
    async swipe(target: Target, translationX: number) {
      const { view, point } = await aimAt(target);
      const detector = ancestorsOf(view).find(
        ({ node }) => node.name === 'RNGestureHandlerDetector',
      );
      if (!detector) throw new Error('Nothing there takes a swipe');
      const pan = { handlerTag: detector.node.props.handlerTags[0], handlerData: { translationX } };
      const enter = (oldState: number, state: number) =>
        fire(detector, 'topGestureHandlerStateChange', { ...pan, oldState, state });
      await touch(view, 'Start', point);
      await enter(GESTURE.undetermined, GESTURE.began);
      await touch(view, 'Cancel', point);
      await enter(GESTURE.began, GESTURE.active);
      await fire(detector, 'topGestureHandlerEvent', { ...pan, state: GESTURE.active });
      await wait(TAP_MS);
      await enter(GESTURE.active, GESTURE.ended);
      await wait();
    },
    /** Android's Back, which a dialog takes for itself. */
    async pressBack() {
      const front = windowInFront(root());
      if (isModal(front)) await fire(front.view, 'topRequestClose');
      else running().host.emit('hardwareBackPress', {});
      await wait();
    },
  };
}
