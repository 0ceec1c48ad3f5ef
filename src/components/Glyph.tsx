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
  testID?: string;
}

/** A decorative icon: the text beside it carries its meaning. */
export function Glyph({ name, tone = 'mutedText', size = 24, testID }: Props) {
  const color = useTheme().colors[tone];
  return <MaterialDesignIcons aria-hidden testID={testID} name={name} size={size} color={color} />;
}
