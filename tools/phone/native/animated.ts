import memoize from 'lodash/memoize';
import type { Host } from '../host';
import type { Fabric } from './fabric';

const FRAME_MS = 16;

type Animated = {
  value?: number;
  feeds: Set<number>;
  factors?: number[];
  isShift?: boolean;
  viewTag?: number;
};
type Config = {
  type: string;
  value?: number;
  input?: number[];
  transforms?: { property: string }[];
};
type Ending = (result: { finished: boolean; value: number }) => void;

/** The native driver. An animation jumps to its end, and only a sideways slide moves a view. */
export function createAnimated({ loop }: Host, { views }: Fabric) {
  const nodeOf = memoize((_tag: number): Animated => ({ feeds: new Set() }));

  function spread(tag: number, given: number, isShift = false) {
    const node = nodeOf(tag);
    const value = node.factors?.reduce((all, one) => all * (nodeOf(one).value ?? 1), 1) ?? given;
    const view = views.get(node.viewTag ?? 0);
    if (view && isShift) view.shiftX = value;
    node.feeds.forEach(next => spread(next, value, isShift || node.isShift));
  }
  function setValue(tag: number, value: number) {
    nodeOf(tag).value = value;
    spread(tag, value);
  }

  return {
    createAnimatedNode(tag: number, { type, value, input, transforms = [] }: Config) {
      const isShift = transforms.some(({ property }) => property === 'translateX');
      Object.assign(nodeOf(tag), {
        value,
        isShift,
        factors: type === 'multiplication' ? input : undefined,
      });
    },
    connectAnimatedNodes: (from: number, to: number) => nodeOf(from).feeds.add(to),
    disconnectAnimatedNodes: (from: number, to: number) => nodeOf(from).feeds.delete(to),
    connectAnimatedNodeToView: (tag: number, viewTag: number) => (nodeOf(tag).viewTag = viewTag),
    disconnectAnimatedNodeFromView: (tag: number) => delete nodeOf(tag).viewTag,
    setAnimatedNodeValue: setValue,
    getValue: (tag: number, answer: (value?: number) => void) =>
      loop.later(() => answer(nodeOf(tag).value)),
    startAnimatingNode(_id: number, tag: number, { toValue = 0, frames = [] }, end: Ending) {
      loop.later(() => {
        setValue(tag, toValue);
        end({ finished: true, value: toValue });
      }, frames.length * FRAME_MS);
    },
  };
}
