import { StyleSheet, type ViewProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Wrap } from '../../components/layout';
import { Strong } from '../../components/Text';
import type { Hazard } from '../../store/forecasts/hazards';
import { space } from '../../styles/theme';
import { useUnits } from '../useUnits';
import { describeHazard, HAZARDS, type HazardTone } from './words';

export const Tag = ({ tone, text }: { tone: HazardTone; text: string }) => (
  <Strong testID="pill" tone={tone} style={[styles.tag, useTheme().grounds[`${tone}Ground`]]}>
    {text}
  </Strong>
);

export const Tags = (props: ViewProps) => <Wrap style={styles.tags} {...props} />;

export function HazardTags({ hazards, date }: { hazards: Hazard[]; date: string }) {
  const units = useUnits();
  const tags = hazards.map(hazard => (
    <Tag
      key={hazard.kind}
      tone={HAZARDS[hazard.kind].tone}
      text={describeHazard(hazard, date, units)}
    />
  ));
  return tags.length > 0 && <Tags>{tags}</Tags>;
}

const styles = StyleSheet.create({
  tags: { columnGap: space.xs, rowGap: space.xs, paddingVertical: 2 },
  tag: { overflow: 'hidden', padding: 1, paddingHorizontal: 6, borderRadius: 5 },
});
