import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme } from 'styled-components/native';
import { stylesForText } from '../styles/forText';
import { growingFrom, space, type Tone } from '../styles/theme';

/** A view with a fixed layout, and a ground from the theme. */
function boxOf(look: ViewStyle, usualGround?: Tone) {
  const { box } = StyleSheet.create({ box: look });
  return function Frame({ ground = usualGround, style, ...rest }: ViewProps & { ground?: Tone }) {
    const { grounds } = useTheme();
    return <View style={[box, ground && grounds[ground], style]} {...rest} />;
  };
}

const LINE = { flexDirection: 'row', alignItems: 'center', flexShrink: 1 } as const;

export const Box = boxOf({});
export const Fill = boxOf({ flex: 1 });
export const Divider = boxOf({ height: 1 }, 'rule');
export const Inset = boxOf({ paddingHorizontal: space.lg });
export const Block = boxOf({ gap: space.sm, padding: space.lg, paddingVertical: space.md });
/** Continues the top bar. */
export const Band = boxOf({ paddingHorizontal: space.lg, paddingBottom: space.xs }, 'band');
export const Line = boxOf({ ...LINE, gap: space.sm });
/** A line whose parts drop below each other when large text needs the room. */
export const Wrap = boxOf({ ...LINE, flexWrap: 'wrap', columnGap: space.sm });

const useStyles = stylesForText(forText => ({ grow: growingFrom(forText(150)) }));

/** The part of a `Wrap` that takes the spare width. */
export const Grow = ({ style, ...rest }: ViewProps) => (
  <View style={[useStyles().grow, style]} {...rest} />
);
