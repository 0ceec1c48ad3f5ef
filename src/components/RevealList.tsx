import { createContext, use, useRef, useState } from 'react';
import { FlatList, View, type FlatListProps, type ViewProps } from 'react-native';

/** How much of the list stays in view above the revealed row. */
const PEEK = 56;
const SCREENFUL = 7;

const OnCellLayout = createContext((_index: number, _y: number) => {});

function Cell({ index, onLayout, style, children }: ViewProps & { index: number }) {
  const report = use(OnCellLayout);
  const measured: typeof onLayout = event => {
    onLayout?.(event);
    report(index, event.nativeEvent.layout.y);
  };
  return (
    <View style={style} onLayout={measured}>
      {children}
    </View>
  );
}

type Props<Item> = FlatListProps<Item> & { reveal?: number };

/** A list that may bring one row into view when it mounts, and never moves by itself again. */
export function RevealList<Item>({ reveal = -1, ...rest }: Props<Item>) {
  const list = useRef<FlatList<Item>>(null);
  const target = useRef(reveal);
  // Rows differ in height, so the row is scrolled to once it has been measured.
  const [revealOnce] = useState(() => (index: number, y: number) => {
    if (index !== target.current) return;
    target.current = -1;
    list.current?.scrollToOffset({ offset: Math.max(y - PEEK, 0), animated: false });
  });
  const first = Math.max(reveal, 0) + SCREENFUL;
  return (
    <OnCellLayout value={revealOnce}>
      <FlatList ref={list} CellRendererComponent={Cell} initialNumToRender={first} {...rest} />
    </OnCellLayout>
  );
}
