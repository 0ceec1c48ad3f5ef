import mapValues from 'lodash/mapValues';
import once from 'lodash/once';
import {
  Errata,
  loadYoga,
  MeasureMode,
  type MeasureFunction,
  type Node as Box,
} from 'yoga-layout/load';
import { PIXELS_PER_DP, type Handset } from '../handset';
import { isField, isLeaf, isModal, isParagraph, type Node, type View } from '../tree';
import { applyStyles } from './styles';
import { setText } from './text';

const sharedYoga = once(loadYoga);

const toPixel = (dp: number) => Math.ceil(dp * PIXELS_PER_DP - 1e-4) / PIXELS_PER_DP;

const toNearestPixel = (dp: number) => Math.round((dp || 0) * PIXELS_PER_DP) / PIXELS_PER_DP;

function within(wanted: number, room: number, mode: MeasureMode) {
  if (mode === MeasureMode.Undefined) return wanted;
  return mode === MeasureMode.Exactly ? room : Math.min(wanted, room);
}

const measurer =
  (node: Node, handset: Handset): MeasureFunction =>
  (width, widthMode, height, heightMode) => {
    const text = setText(node, widthMode === MeasureMode.Undefined ? Infinity : width, handset);
    // Both platforms give text that has wrapped all of its room.
    const widest = text.isWrapped ? width : Math.max(...text.lines.map(line => line.width));
    return {
      width: within(toPixel(widest), width, widthMode),
      height: within(toPixel(text.height), height, heightMode),
    };
  };

/** Gives a function that sets every view's frame, as React Native configures Yoga. */
export async function createLayout(handset: Handset) {
  const yoga = await sharedYoga();
  const config = yoga.Config.create();
  config.setErrata(Errata.All);
  // This release of Yoga, unlike React Native's, rounds a text further up at every layout.
  config.setPointScaleFactor(0);
  const wholeScreen = { width: handset.width, height: handset.height };
  const built = new Map<View, { node: Node; box: Box }>();

  /** A node that React has not copied keeps its box, and so what Yoga knows of it. */
  function boxOf(node: Node): Box {
    const last = built.get(node.view);
    last?.box.getParent()?.removeChild(last.box);
    if (last?.node === node) return last.box;
    last?.box.free();
    const box = yoga.Node.create(config);
    built.set(node.view, { node, box });
    applyStyles(box, node.props);
    if (isModal(node)) applyStyles(box, { ...wholeScreen, position: 'absolute' });
    if (isParagraph(node) || isField(node)) box.setMeasureFunc(measurer(node, handset));
    if (!isLeaf(node)) node.children.forEach((child, at) => box.insertChild(boxOf(child), at));
    return box;
  }

  function readFrames(node: Node, box: Box) {
    const { left, top, width, height } = box.getComputedLayout();
    node.view.frame = mapValues({ x: left, y: top, width, height }, toNearestPixel);
    if (isLeaf(node)) return;
    node.children.forEach(child => readFrames(child, built.get(child.view)!.box));
    const inner = node.children[0]?.view;
    if (node.name === 'RNGestureHandlerDetector' && inner?.frame) {
      node.view.frame = inner.frame;
      inner.frame = { ...inner.frame, x: 0, y: 0 };
    }
  }

  return function layOut(root: Node) {
    const box = boxOf(root);
    applyStyles(box, wholeScreen);
    box.calculateLayout(handset.width, handset.height);
    readFrames(root, box);
    for (const [view, gone] of built) {
      if (view.isMounted) continue;
      gone.box.free();
      built.delete(view);
    }
  };
}
