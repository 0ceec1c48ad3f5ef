import styled from 'styled-components/native';
import { Text } from '../components/Text';
import type { Units } from '../store/model/settings';
import type { Tone } from '../styles/theme';
import { formatSpeed } from './format';

interface Props {
  /** What stands before the speed: a compass point, or "Gusts". */
  lead: string;
  mph: number | null;
  units: Units;
  tone?: Tone;
}

export const Wind = ({ lead, mph, units, tone }: Props) => (
  <Cells $width={units.wind === 'mph' ? 92 : 98}>
    <Text tone={tone}>{lead} </Text>
    <Text tone={tone}>{formatSpeed(mph, units)}</Text>
  </Cells>
);

const Cells = styled.View<{ $width: number }>`
  flex-direction: row;
  justify-content: space-between;
  margin-left: auto;
  min-width: ${({ $width }) => $width}px;
`;
