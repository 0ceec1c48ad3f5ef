import { use, type PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Glyph, type GlyphName } from '../../components/Glyph';
import { Box, Fill, Line, Stretch, Wrap } from '../../components/layout';
import { Caption, Figure, Muted, Title } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import type { Sky } from '../../store/forecasts/falls';
import type { Hazard } from '../../store/forecasts/hazards';
import { forText, space } from '../../styles/theme';
import { HazardTags } from '../forecast/HazardTags';
import { SkyGlyph } from '../forecast/SkyGlyph';
import { describeHazards } from '../forecast/words';
import { formatTemp, sentence, type Phrase } from '../format';
import { OpenPlace } from '../OpenPlace';
import { useUnits } from '../useUnits';

interface Props extends PropsWithChildren {
  testID: string;
  place: { id?: string; name: string };
  miles: number;
  /** A site that is only passed has none, and recedes. */
  icon?: GlyphName;
  /** What a screen reader says between the name and the hazards. */
  speech?: Phrase[];
  detail?: string;
  aside?: string;
  reading?: { sky: Sky | null; isNight: boolean; tempF: number | null };
  date?: string;
  hazards?: Hazard[];
}

/** One place on a day's line of trail, with the miles from the day's start. */
export function Waypoint({
  place: { id, name },
  icon,
  reading,
  hazards = [],
  date = '',
  ...props
}: Props) {
  const units = useUnits();
  const open = use(OpenPlace);
  const label = sentence(name, props.speech, describeHazards(hazards, date, units));
  const Name = icon ? Title : Muted;
  return (
    <Touchable
      testID={props.testID}
      aria-label={label}
      disabled={!id}
      style={styles.row}
      onPress={() => id && open(id)}
    >
      <Caption style={styles.miles}>{props.miles.toFixed(1)}</Caption>
      <Box style={styles.rail}>
        <Box ground="rule" style={styles.trail} />
        <Box ground={icon ? 'background' : 'outline'} style={icon ? styles.mark : styles.dot}>
          {icon && <Glyph name={icon} size={22} tone="accent" />}
        </Box>
      </Box>
      <Fill style={styles.body}>
        <Wrap>
          <Stretch style={styles.name}>
            <Name>{name}</Name>
            <Muted>{props.detail}</Muted>
          </Stretch>
          <Caption>{props.aside}</Caption>
          {reading && (
            <Line>
              <SkyGlyph sky={reading.sky} isNight={reading.isNight} />
              <Figure>{formatTemp(reading.tempF, units)}</Figure>
            </Line>
          )}
        </Wrap>
        {props.children}
        <HazardTags hazards={hazards} date={date} />
      </Fill>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 6, paddingHorizontal: space.lg },
  miles: { minWidth: forText(26), flexShrink: 0, paddingTop: 16, textAlign: 'right' },
  rail: { alignItems: 'center', width: 24 },
  trail: { position: 'absolute', top: 0, bottom: 0, width: 2 },
  dot: { marginTop: 19, width: 10, height: 10, borderRadius: 5 },
  mark: { marginTop: 12 },
  body: { justifyContent: 'center', paddingTop: 11, paddingBottom: 9 },
  name: { flexBasis: forText(130) },
});
