import type { ReactNode, Ref } from 'react';
import { ScrollView, type ScrollViewInstance, type ScrollViewProps } from 'react-native';
import { useAfterDrawing } from './useAfterDrawing';

interface Props extends Omit<ScrollViewProps, 'children'> {
  ref?: Ref<ScrollViewInstance>;
  header: ReactNode;
  rows: ReactNode[];
  /** How many rows are drawn first. The rest and the footer lie below them, and follow at once. */
  screenful: number;
  footer: ReactNode;
}

/** A list of a few screens, which would cost more to virtualize than to draw. */
export function ShortList({ header, rows, screenful, footer, ...rest }: Props) {
  const drawnCount = useAfterDrawing(rows.length);
  return (
    // While the keyboard is up, a list takes the first tap, even from a dialog that it holds.
    <ScrollView keyboardShouldPersistTaps="handled" {...rest}>
      {header}
      {rows.slice(0, Math.max(screenful, drawnCount ?? 0))}
      {drawnCount !== undefined && footer}
    </ScrollView>
  );
}
