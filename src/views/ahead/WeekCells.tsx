import { View } from 'react-native';
import { Line } from '../../components/layout';
import { BarWords, Caption, Headline } from '../../components/Text';
import { FREEZING_F } from '../../store/forecasts/forecast';
import { stylesForText } from '../../styles/forText';
import { space } from '../../styles/theme';
import { SkyGlyph } from '../forecast/SkyGlyph';
import type { CellWords } from './rowWords';

export function ColumnHeads() {
  const styles = useStyles();
  return (
    <BarWords as={Line} aria-hidden style={[styles.cells, styles.heads]}>
      {['Walk', 'Camp'].map(name => (
        <View key={name} style={styles.cell}>
          <Caption>{name}</Caption>
        </View>
      ))}
    </BarWords>
  );
}

export function toneOfTemp(tempF: number | null, isNight?: boolean) {
  if (tempF !== null && Math.round(tempF) <= FREEZING_F) return 'rain';
  return isNight ? 'mutedText' : 'text';
}

type CellProps = CellWords & { isNight?: boolean; isColdest?: boolean };

function Cell({ isOver, sky, tempF, temp, wet, isNight, isColdest }: CellProps) {
  const styles = useStyles();
  if (isOver) return <View style={styles.cell} />;
  return (
    <View testID={isNight ? 'camp-cell' : 'walk-cell'} style={styles.cell}>
      <Line style={styles.figure}>
        {sky && <SkyGlyph sky={sky} isNight={isNight} />}
        <Headline
          tone={isColdest ? 'cold' : toneOfTemp(tempF, isNight)}
          heavy={!isNight || isColdest}
          style={styles.temp}
        >
          {temp}
        </Headline>
      </Line>
      <Caption tone="rain" style={styles.under}>
        {wet}
      </Caption>
      <Caption tone="cold" style={styles.under}>
        {isColdest && 'coldest'}
      </Caption>
    </View>
  );
}

type Props = { walk: CellWords; camp: CellWords; isColdest: boolean; isWide: boolean };

/** Two fixed columns, so that the bad day stands out. */
export function WeekCells({ walk, camp, isColdest, isWide }: Props) {
  const styles = useStyles();
  return (
    <Line style={[styles.cells, isWide && styles.wide]}>
      <Cell {...walk} />
      <Cell {...camp} isNight isColdest={isColdest} />
    </Line>
  );
}

const useStyles = stylesForText(forText => ({
  cells: { alignItems: 'flex-start', justifyContent: 'flex-end', flexShrink: 0, gap: 0 },
  wide: { width: '100%' },
  heads: { paddingTop: space.xs, paddingHorizontal: space.lg },
  cell: { alignItems: 'flex-end', width: forText(78), flexShrink: 1 },
  figure: { gap: 2 },
  temp: { minWidth: forText(36), fontSize: 20, textAlign: 'right', flexShrink: 0 },
  under: { textAlign: 'right' },
}));
