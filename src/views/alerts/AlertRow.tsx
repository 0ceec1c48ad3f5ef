import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Glyph } from '../../components/Glyph';
import { Block, Fill } from '../../components/layout';
import { Row } from '../../components/Row';
import { Caption, Strong, Text } from '../../components/Text';
import { isSevere } from '../../store/alerts/alert';
import type { Notice } from '../../store/alerts/notices';
import { TOUCH_TARGET } from '../../styles/theme';
import { formatMiles, sentence } from '../format';
import { formatMoment } from '../formatTime';
import { useUnits } from '../useUnits';

export const alertTone = (notice: Notice) => (isSevere(notice) ? 'error' : 'warning');

export const nameNotice = ({ event, isByCounty }: Notice) =>
  isByCounty ? `${event} in this county` : event;

function describeNotice(notice: Notice, now: number) {
  const { onset, ends, mayHaveEnded } = notice;
  const event = nameNotice(notice);
  if (mayHaveEnded) return `${event} may have ended`;
  const from = onset > now ? ` from ${formatMoment(onset, now)}` : '';
  return `${event}${from} until ${ends === null ? 'further notice' : formatMoment(ends, now)}`;
}

interface BarProps {
  testID: string;
  tone: 'error' | 'warning';
  title: string;
  detail: string;
  isOpen: boolean;
  onPress(): void;
}

export const AlertBar = ({ testID, tone, title, detail, isOpen, onPress }: BarProps) => (
  <Row
    testID={testID}
    aria-label={sentence('Official alert', title, detail)}
    aria-expanded={isOpen}
    style={[styles.compact, useTheme().grounds[`${tone}Ground`]]}
    onPress={onPress}
  >
    <Glyph name="alert" tone={tone} size={20} />
    <Fill>
      <Strong tone={tone}>{title}</Strong>
      <Caption tone={tone} numberOfLines={2}>
        {detail}
      </Caption>
    </Fill>
    <Glyph name={isOpen ? 'chevron-up' : 'chevron-down'} tone={tone} />
  </Row>
);

type Props = { notice: Notice; now: number; showsMiles: boolean };

/** A tap unfolds the whole text. */
export function AlertRow({ notice, now, showsMiles }: Props) {
  const units = useUnits();
  const [isOpen, setOpen] = useState(false);
  const miles = showsMiles
    ? notice.miles.map(({ from, to }) => formatMiles([from, to], units))
    : [];
  return (
    <>
      <AlertBar
        testID="alert-row"
        tone={alertTone(notice)}
        title={describeNotice(notice, now)}
        detail={miles.join(', ')}
        isOpen={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen &&
        notice.messages.map(({ id, paragraphs, sender }) => (
          <Block key={id}>
            {paragraphs.map((paragraph, at) => (
              <Text key={at} selectable>
                {paragraph}
              </Text>
            ))}
            <Caption>From {sender || 'the National Weather Service'}</Caption>
          </Block>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  compact: { minHeight: TOUCH_TARGET, paddingVertical: 6, columnGap: 12 },
});
