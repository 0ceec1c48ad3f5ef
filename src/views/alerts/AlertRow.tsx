import { useState } from 'react';
import { useTheme } from 'styled-components/native';
import { Glyph } from '../../components/Glyph';
import { Block, Fill } from '../../components/layout';
import { Row } from '../../components/Row';
import { Caption, Strong, Text } from '../../components/Text';
import { mayHaveEnded, type Alert } from '../../store/alerts/alert';
import { TOUCH_TARGET } from '../../styles/theme';
import { formatMiles, sentence } from '../format';
import { formatMoment } from '../formatTime';
import { useUnits } from '../useUnits';

const COMPACT = { minHeight: TOUCH_TARGET, paddingVertical: 6, columnGap: 12 };

export const alertTone = ({ severity }: Alert) =>
  severity === 'Extreme' || severity === 'Severe' ? 'error' : 'warning';

function describeAlert(alert: Alert, now: number) {
  const { event, onset, ends } = alert;
  if (mayHaveEnded(alert, now)) return `${event} may have ended`;
  const from = onset !== null && onset > now ? ` from ${formatMoment(onset, now)}` : '';
  const until = ends === null ? 'with no end given' : `until ${formatMoment(ends, now)}`;
  return `${event}${from} ${until}`;
}

type Props = { alert: Alert; now: number; miles: number[] | false };

/** A tap unfolds the whole text. */
export function AlertRow({ alert, now, miles }: Props) {
  const units = useUnits();
  const [isOpen, setOpen] = useState(false);
  const tone = alertTone(alert);
  const title = describeAlert(alert, now);
  const where = miles && formatMiles(miles, units);
  return (
    <>
      <Row
        testID="alert-row"
        aria-label={sentence('Official alert', title, where)}
        aria-expanded={isOpen}
        style={[COMPACT, useTheme().grounds[`${tone}Ground`]]}
        onPress={() => setOpen(!isOpen)}
      >
        <Glyph name="alert" tone={tone} size={20} />
        <Fill>
          <Strong tone={tone}>{title}</Strong>
          <Caption tone={tone}>{where}</Caption>
        </Fill>
        <Glyph name={isOpen ? 'chevron-up' : 'chevron-down'} tone={tone} />
      </Row>
      {isOpen && (
        <Block>
          {alert.paragraphs.map((paragraph, at) => (
            <Text key={at} selectable>
              {paragraph}
            </Text>
          ))}
          <Caption>From {alert.sender || 'the National Weather Service'}</Caption>
        </Block>
      )}
    </>
  );
}
