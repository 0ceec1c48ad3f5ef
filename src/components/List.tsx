import { FlatList, type FlatListProps } from 'react-native';

/** Draws one screenful first and the rest in small steps, so that a tap is answered at once. */
export const List = <Item,>(props: FlatListProps<Item>) => (
  <FlatList initialNumToRender={10} maxToRenderPerBatch={5} {...props} />
);
