import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import { useTheme } from 'styled-components/native';
import type { Tone } from '../styles/theme';

export type GlyphName = MaterialDesignIconsIconName;

interface Props {
  name: GlyphName;
  tone?: Tone;
  size?: number;
}

/** A decorative icon: the text beside it carries its meaning. */
export function Glyph({ name, tone = 'mutedText', size = 24 }: Props) {
  const color = useTheme().colors[tone];
  return <MaterialDesignIcons aria-hidden name={name} size={size} color={color} />;
}
