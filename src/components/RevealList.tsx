import clamp from 'lodash/clamp';
import {
  createContext,
  use,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
  type RefObject,
} from 'react';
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

type Scroller = Pick<FlatList, 'scrollToOffset' | 'getNativeScrollRef'>;

/** Keeps one row where it is on the screen, whatever becomes of the rows above it. */
function createAnchor(reveal: number, list: RefObject<Scroller | null>) {
  const cells = new Map<number, HostInstance | null>();
  let index = reveal;
  let gap = PEEK;
  let heldTop = 0;
  let isLaidOut = false;
  // Rows differ in height, so the row is measured where it lies. In a hidden list that is nowhere.
  const topOf = (at: number) => cells.get(at)?.offsetTop ?? 0;
  return {
    cells,
    holdAt(top = topOf(index)) {
      if (index < 0 || !top || top === heldTop) return;
      heldTop = top;
      // In a short list the peek gives way to the row itself.
      const room = list.current?.getNativeScrollRef()?.clientHeight;
      if (index === reveal && room)
        gap = clamp(room - (cells.get(index)?.offsetHeight ?? 0), 0, gap);
      list.current?.scrollToOffset({ offset: Math.max(top - gap, 0), animated: false });
    },
    /** A phone can measure a row before it can scroll to it, so its first layout scrolls again. */
    laidOut(at: number, top: number) {
      if (at !== index || !top) return;
      if (!isLaidOut) heldTop = 0;
      isLaidOut = true;
      this.holdAt(top);
    },
    /** The list is asked where it is, since a touch can come before the news of a scroll. */
    touched(at: number) {
      index = at;
      heldTop = topOf(at);
      gap = heldTop - (list.current?.getNativeScrollRef()?.scrollTop ?? 0);
    },
    /** What is touched above the rows keeps its own place as it grows. */
    release() {
      index = -1;
    },
    /** A row that the user has scrolled out of view is let go. */
    scrolled(to: number, viewHeight: number) {
      if (viewHeight === 0) return;
      gap = (topOf(index) || heldTop) - to;
      if (gap < -PEEK || gap > viewHeight) index = -1;
    },
  };
}

const Anchor = createContext(createAnchor(-1, { current: null }));

function Cell({ index, onLayout, style, children }: ViewProps & { index: number }) {
  const anchor = use(Anchor);
  const measured: typeof onLayout = event => {
    // A browser lays a hidden screen out at no size, which the list would take for the rows' own.
    if (event.nativeEvent.layout.height === 0) return;
    onLayout?.(event);
    anchor.laidOut(index, event.nativeEvent.layout.y);
  };
  const touched = () => anchor.touched(index);
  return (
    <View
      ref={cell => {
        anchor.cells.set(index, cell);
      }}
      style={style}
      onLayout={measured}
      onTouchStart={touched}
      onPointerDown={touched}
    >
      {children}
    </View>
  );
}

type Props<Item> = FlatListProps<Item> & { reveal?: number; header?: ReactNode };

/** A list that may open at one row, and that keeps that row, or the one last touched, in view. */
export function RevealList<Item>({ reveal = -1, header, ...rest }: Props<Item>) {
  const list = useRef<FlatList<Item>>(null);
  const [anchor] = useState(() => createAnchor(reveal, list));
  // Before the first frame, and again once laid out: a phone may not have mounted the rows yet.
  useLayoutEffect(() => anchor.holdAt(), [anchor]);
  return (
    <Anchor value={anchor}>
      <FlatList
        ref={list}
        ListHeaderComponent={
          <View onTouchStart={anchor.release} onPointerDown={anchor.release}>
            {header}
          </View>
        }
        CellRendererComponent={Cell}
        initialNumToRender={Math.max(reveal, 0) + SCREENFUL}
        onContentSizeChange={() => anchor.holdAt()}
        onScroll={({ nativeEvent }) =>
          anchor.scrolled(nativeEvent.contentOffset.y, nativeEvent.layoutMeasurement.height)
        }
        {...rest}
      />
    </Anchor>
  );
}
