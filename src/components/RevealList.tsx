import { createContext, use, useRef, useState } from 'react';
import { FlatList, View, type FlatListProps, type ViewProps } from 'react-native';

/** How much of the list stays in view above the revealed row. */
const PEEK = 56;
const SCREENFUL = 8;

const OnCellLayout = createContext((_index: number, _y: number) => {});

type CellProps = Pick<ViewProps, 'onLayout' | 'style' | 'children'> & { index: number };

function Cell({ index, onLayout, style, children }: CellProps) {
  const report = use(OnCellLayout);
  return (
    <View
      style={style}
      onLayout={event => {
        onLayout?.(event);
        report(index, event.nativeEvent.layout.y);
      }}
    >
      {children}
    </View>
  );
}

/** A list that brings one row into view when it mounts, and never moves by itself again. */
export function RevealList<Item>({ reveal, ...rest }: FlatListProps<Item> & { reveal: number }) {
  const list = useRef<FlatList<Item>>(null);
  const target = useRef(reveal);
  // Rows differ in height, so the row is scrolled to once it has been measured.
  const [revealOnce] = useState(() => (index: number, y: number) => {
    if (index !== target.current) return;
    target.current = -1;
    list.current?.scrollToOffset({ offset: Math.max(y - PEEK, 0), animated: false });
  });
  return (
    <OnCellLayout value={revealOnce}>
      <FlatList
        ref={list}
        CellRendererComponent={Cell}
        initialNumToRender={Math.max(reveal, 0) + SCREENFUL}
        {...rest}
      />
    </OnCellLayout>
  );
}
