import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { ComponentProps } from 'react';
import { useTheme } from 'styled-components/native';
import type { Tone } from '../styles/theme';

type Props = ComponentProps<typeof MaterialDesignIcons> & { tone?: Tone };

export type GlyphName = Props['name'];

/** A decorative icon: the text beside it carries its meaning. */
export const Glyph = ({ tone = 'mutedText', ...rest }: Props) => (
  <MaterialDesignIcons aria-hidden size={24} color={useTheme().colors[tone]} {...rest} />
);
