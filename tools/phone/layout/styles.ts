import camelCase from 'lodash/camelCase';
import upperFirst from 'lodash/upperFirst';
import {
  Align,
  Display,
  Edge,
  FlexDirection,
  Gutter,
  Justify,
  Overflow,
  PositionType,
  Wrap,
  type Node as Box,
} from 'yoga-layout/load';
import type { Props } from '../tree';

type Setter = (box: Box, value: any) => void;

/** "flex-start" is `Align.FlexStart`. */
function member(options: object, keyword: string) {
  const name = upperFirst(camelCase(keyword.replace('nowrap', 'no-wrap')));
  const value = (options as Record<string, number>)[name];
  if (value === undefined) throw new Error(`Yoga does not know "${keyword}"`);
  return value;
}

const SETTERS: Record<string, Setter> = {
  width: (box, value) => box.setWidth(value),
  height: (box, value) => box.setHeight(value),
  minWidth: (box, value) => box.setMinWidth(value),
  minHeight: (box, value) => box.setMinHeight(value),
  maxWidth: (box, value) => box.setMaxWidth(value),
  maxHeight: (box, value) => box.setMaxHeight(value),
  aspectRatio: (box, value) => box.setAspectRatio(value),
  flex: (box, value) => box.setFlex(value),
  flexGrow: (box, value) => box.setFlexGrow(value),
  flexShrink: (box, value) => box.setFlexShrink(value),
  flexBasis: (box, value) => box.setFlexBasis(value),
  flexDirection: (box, value) => box.setFlexDirection(member(FlexDirection, value)),
  flexWrap: (box, value) => box.setFlexWrap(member(Wrap, value)),
  justifyContent: (box, value) => box.setJustifyContent(member(Justify, value)),
  alignItems: (box, value) => box.setAlignItems(member(Align, value)),
  alignSelf: (box, value) => box.setAlignSelf(member(Align, value)),
  alignContent: (box, value) => box.setAlignContent(member(Align, value)),
  overflow: (box, value) => box.setOverflow(member(Overflow, value)),
  display: (box, value) => box.setDisplay(member(Display, value)),
  position: (box, value) => box.setPositionType(member(PositionType, value)),
  gap: (box, value) => box.setGap(Gutter.All, value),
  rowGap: (box, value) => box.setGap(Gutter.Row, value),
  columnGap: (box, value) => box.setGap(Gutter.Column, value),
};

for (const side of [
  '',
  'Horizontal',
  'Vertical',
  'Top',
  'Right',
  'Bottom',
  'Left',
  'Start',
  'End',
]) {
  const edge = member(Edge, side || 'all');
  SETTERS[`margin${side}`] = (box, value) => box.setMargin(edge, value);
  SETTERS[`padding${side}`] = (box, value) => box.setPadding(edge, value);
  SETTERS[`border${side}Width`] = (box, value) => box.setBorder(edge, value);
}
for (const side of ['top', 'right', 'bottom', 'left', 'start', 'end']) {
  SETTERS[side] = (box, value) => box.setPosition(member(Edge, side), value);
}

export function applyStyles(box: Box, props: Props) {
  for (const name in props) if (props[name] != null) SETTERS[name]?.(box, props[name]);
}
