import { useState } from 'react';
import styled from 'styled-components/native';
import { Glyph } from '../../components/Glyph';
import { Block, Caption, Fill } from '../../components/layout';
import { PressableRow } from '../../components/Row';
import { Text } from '../../components/Text';
import { mayHaveEnded, type Alert } from '../../store/alerts/alert';
import { TOUCH_TARGET } from '../../styles/theme';
import { formatMoment } from '../formatTime';
import { sentence } from '../speech';

export const alertTone = ({ severity }: Alert) =>
  severity === 'Extreme' || severity === 'Severe' ? 'error' : 'warning';

function describeAlert(alert: Alert, now: number) {
  const { event, onset, ends } = alert;
  if (mayHaveEnded(alert, now)) return `${event} may have ended`;
  const from = onset !== null && onset > now ? ` from ${formatMoment(onset, now)}` : '';
  return `${event}${from} ${ends === null ? 'with no end given' : `until ${formatMoment(ends, now)}`}`;
}

/** A tap unfolds the whole text. */
export function AlertRow({ alert, now, where }: { alert: Alert; now: number; where?: string }) {
  const [isOpen, setOpen] = useState(false);
  const tone = alertTone(alert);
  const title = describeAlert(alert, now);
  return (
    <>
      <Frame
        testID="alert-row"
        $ground={`${tone}Ground`}
        aria-label={sentence('Official alert', title, where)}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      >
        <Glyph name="alert" tone={tone} size={20} />
        <Fill>
          <Text variant="labelLarge" tone={tone} heavy>
            {title}
          </Text>
          {where && (
            <Text variant="bodySmall" tone={tone}>
              {where}
            </Text>
          )}
        </Fill>
        <Glyph name={isOpen ? 'chevron-up' : 'chevron-down'} tone={tone} />
      </Frame>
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

const Frame = styled(PressableRow)<{ $ground: 'errorGround' | 'warningGround' }>`
  min-height: ${TOUCH_TARGET}px;
  padding-top: 6px;
  padding-bottom: 6px;
  background-color: ${({ theme, $ground }) => theme.colors[$ground]};
`;
