import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Glyph } from '../../components/Glyph';
import { Block } from '../../components/layout';
import { Row } from '../../components/Row';
import { BarWords, Caption, Strong, Text } from '../../components/Text';
import type { Notice } from '../../store/alerts/notices';
import { useAppSelector } from '../../store/hooks';
import { selectMinute } from '../../store/session/selectors';
import { TOUCH_TARGET } from '../../styles/theme';
import { formatMiles, joined, sentence } from '../format';
import { useUnits } from '../useUnits';
import { alertTone, describeNotice, nameNotice } from './words';

interface BarProps {
  testID: string;
  tone: 'error' | 'warning';
  title: string;
  detail?: string;
  /** What a screen reader says after those. */
  more?: string;
  isOpen: boolean;
  onPress(): void;
}

/** Like the bars above it, it limits its text, so that large text leaves room for the weather. */
export const AlertBar = ({ testID, tone, title, detail, more, isOpen, onPress }: BarProps) => (
  <Row
    testID={testID}
    aria-label={sentence('Official alert', title, detail, more)}
    aria-expanded={isOpen}
    style={[styles.compact, useTheme().grounds[`${tone}Ground`]]}
    onPress={onPress}
  >
    <Glyph name="alert" tone={tone} size={20} />
    <BarWords>
      <Strong tone={tone}>{title}</Strong>
      <Caption tone={tone} numberOfLines={2}>
        {detail}
      </Caption>
    </BarWords>
    <Glyph name={isOpen ? 'chevron-up' : 'chevron-down'} tone={tone} />
  </Row>
);

/** `daysMet` is the hiker's days that it meets, which then stand in place of its own times and miles. */
export type Listed = Notice & { daysMet?: string };

/** A tap unfolds the whole text. */
export function AlertRow({ notice, showsMiles }: { notice: Listed; showsMiles?: boolean }) {
  const { daysMet } = notice;
  const now = useAppSelector(selectMinute);
  const units = useUnits();
  const [isOpen, setOpen] = useState(false);
  const times = describeNotice(notice, now);
  const miles = (showsMiles ? notice.miles : [])
    .map(({ from, to }) => formatMiles([from, to], units))
    .join(', ');
  const whenAndWhere = joined(times, miles);
  const words = daysMet
    ? { title: joined(nameNotice(notice), daysMet), more: whenAndWhere }
    : { title: times, detail: miles };
  return (
    <>
      <AlertBar
        testID="alert-row"
        tone={alertTone(notice)}
        {...words}
        isOpen={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen &&
        notice.messages.map(({ id, paragraphs, sender }, index) => (
          <Block key={id}>
            <Strong>{index === 0 && words.more}</Strong>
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
