import type { Handset } from '../handset';
import { isField, isModal, isParagraph, isScroller, shownUnder, textOf, type Node } from '../tree';
import { contentBoxOf, edgeOf, SIDES } from './edges';
import { setText } from './text';

/** Frames are rounded to pixels. */
const SLACK = 1;

function sticksOut(node: Node) {
  const { props, view } = node;
  const { frame, parent } = view;
  const isMeantTo =
    props.position === 'absolute' || SIDES.some(side => edgeOf(props, 'margin', side) < 0);
  if (!frame || !parent?.frame || isMeantTo || isModal(node) || isScroller(parent.node)) return;
  if (frame.width * frame.height === 0) return;
  const sideways = Math.max(-frame.x, frame.x + frame.width - parent.frame.width);
  const upright = Math.max(-frame.y, frame.y + frame.height - parent.frame.height);
  const most = Math.max(sideways, upright);
  return most > SLACK && `sticks out by ${Math.round(most)} dp`;
}

function isBadlySet(node: Node, handset: Handset) {
  if (!(isParagraph(node) || isField(node)) || !node.view.frame) return;
  const room = contentBoxOf(node.props, node.view.frame);
  const { height, brokenWord } = setText(node, room.width, handset);
  if (height > room.height + SLACK) return `is cut to ${Math.round(room.height)} dp`;
  return brokenWord && !node.props.numberOfLines && `breaks the word "${brokenWord.trim()}"`;
}

const isFlexible = ({ props }: Node) =>
  props.position !== 'absolute' && !!(props.flex || props.flexGrow || props.flexShrink);

/** Yoga drops the basis of a row's only flexible child if it both grows and shrinks, so the row never wraps for it. */
function losesItsBasis(node: Node) {
  const { flexGrow, flexShrink, flexBasis } = node.props;
  const row = node.view.parent?.node;
  const isAlone = row?.props.flexWrap === 'wrap' && row.children.filter(isFlexible).length === 1;
  return isAlone && flexGrow && flexShrink && flexBasis && 'loses its flexBasis';
}

/** Text that is cut, broken mid-word, squeezed or sticking out, anywhere on the screens in front. */
export const layoutFaultsOf = (root: Node, handset: Handset) =>
  shownUnder(root).flatMap(node =>
    [sticksOut(node), isBadlySet(node, handset), losesItsBasis(node)]
      .filter(Boolean)
      .map(fault => `"${textOf(node).slice(0, 50) || node.name}" ${fault}`),
  );
