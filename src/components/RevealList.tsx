import once from 'lodash/once';
import { createContext, createRef, use, useLayoutEffect, useRef, useState } from 'react';
import {
  FlatList,
  View,
  type FlatListProps,
  type HostInstance,
  type ViewProps,
} from 'react-native';

/** How much of the list stays in view above the revealed row. */
const PEEK = 56;
const SCREENFUL = 7;

const Target = createContext({
  index: -1,
  cell: createRef<HostInstance>(),
  onLayout(_top: number) {},
});

function Cell({ index, onLayout, style, children }: ViewProps & { index: number }) {
  const target = use(Target);
  const isTarget = index === target.index;
  const measured: typeof onLayout = event => {
    onLayout?.(event);
    if (isTarget) target.onLayout(event.nativeEvent.layout.y);
  };
  return (
    <View ref={isTarget ? target.cell : undefined} style={style} onLayout={measured}>
      {children}
    </View>
  );
}

type Props<Item> = FlatListProps<Item> & { reveal?: number };

/** A list that may bring one row into view when it mounts, and never moves by itself again. */
export function RevealList<Item>({ reveal = -1, ...rest }: Props<Item>) {
  const list = useRef<FlatList<Item>>(null);
  // Rows differ in height, so the row is measured where it lies.
  const [target] = useState(() => {
    function scrollTo(top?: number) {
      if (top) list.current?.scrollToOffset({ offset: Math.max(top - PEEK, 0), animated: false });
    }
    return { index: reveal, cell: createRef<HostInstance>(), scrollTo, onLayout: once(scrollTo) };
  });
  // Before the first frame, and again once laid out: a phone may not have mounted the rows yet.
  useLayoutEffect(() => target.scrollTo(target.cell.current?.offsetTop), [target]);
  const first = Math.max(reveal, 0) + SCREENFUL;
  return (
    <Target value={target}>
      <FlatList ref={list} CellRendererComponent={Cell} initialNumToRender={first} {...rest} />
    </Target>
  );
}
