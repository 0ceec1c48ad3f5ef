import { StyleSheet, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Text } from '../../components/Text';
import type { Hazard, HazardKind } from '../../store/forecasts/hazards';
import type { Units } from '../../store/settings/settings';
import { space } from '../../styles/theme';
import { describeHazard } from './words';

export const HAZARD_TONES = {
  thunder: 'error',
  ice: 'error',
  snow: 'rain',
  heavyRain: 'rain',
  coldRain: 'rain',
  gusts: 'warning',
  bitterCold: 'rain',
  heat: 'warning',
} as const satisfies Record<HazardKind, string>;

export function Tag({
  tone,
  children,
}: {
  tone: (typeof HAZARD_TONES)[HazardKind];
  children: string;
}) {
  const backgroundColor = useTheme().colors[`${tone}Ground`];
  return (
    <Text variant="labelLarge" tone={tone} heavy style={[styles.tag, { backgroundColor }]}>
      {children}
    </Text>
  );
}

export const HazardTags = ({ hazards, units }: { hazards: Hazard[]; units: Units }) =>
  hazards.length > 0 && (
    <View style={styles.tags}>
      {hazards.map(hazard => (
        <Tag key={hazard.kind} tone={HAZARD_TONES[hazard.kind]}>
          {describeHazard(hazard, units)}
        </Tag>
      ))}
    </View>
  );

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs, paddingVertical: 2 },
  tag: {
    alignSelf: 'flex-start',
    overflow: 'hidden',
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: 5,
  },
});
