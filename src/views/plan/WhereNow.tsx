import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/buttons';
import { Dialog } from '../../components/Dialog';
import { Box } from '../../components/layout';
import { BarWords, Strong } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAppSelector } from '../../store/hooks';
import type { Spot } from '../../store/plan/route/spot';
import { nameSpot } from '../../store/plan/route/spotName';
import { selectLikelySpots } from '../../store/plan/selectors';
import { trailMileOf } from '../../store/trail/way';
import { space } from '../../styles/theme';
import { callSpot } from '../ahead/words';
import { formatMile } from '../format';
import { InnerRow } from '../NamedRow';
import { useUnits } from '../useUnits';
import { Locator } from './Locator';
import { SpotField } from './SpotField';
import { useSayHere } from './useSayHere';
import { WHERE_NOW } from './words';

function LikelyRows({ isFirstOnly, onPick }: { isFirstOnly?: boolean; onPick(spot: Spot): void }) {
  const units = useUnits();
  const { first = [], between = [] } = useAppSelector(selectLikelySpots) ?? {};
  const mileOf = (spot: Spot) => `mile ${formatMile(trailMileOf(spot.mile), units)}`;
  const rows = [
    ...first.map(({ spot, isStart }) => ({
      spot,
      name: isStart ? 'Not started yet' : `Still at ${callSpot(spot, units)}`,
      aside: isStart ? callSpot(spot, units) : '',
    })),
    ...(isFirstOnly ? [] : between).map(spot => ({
      spot,
      name: nameSpot(spot, units),
      aside: mileOf(spot),
    })),
  ];
  return (
    <Box>
      {rows.map(({ spot, ...words }) => (
        <InnerRow
          testID="spot-row"
          key={`${spot.mile} ${spot.siteId}`}
          {...words}
          onPress={() => onPick(spot)}
        />
      ))}
    </Box>
  );
}

/** The ways to answer: the likely spots, a fix, or a name or a mile. Each gives way to the one in use. */
export function WhereNow({ onAnswered }: { onAnswered(): void }) {
  const [way, setWay] = useState<'typing' | 'locating'>();
  const { say, question } = useSayHere(onAnswered);
  const pickOffTrail = (spot: Spot) => say(spot, true);
  if (question) return question;
  return (
    <>
      {!way && <LikelyRows onPick={say} />}
      {way !== 'typing' && (
        <Locator onBegin={() => setWay('locating')} onFound={say} onPickRoad={pickOffTrail}>
          <LikelyRows isFirstOnly onPick={pickOffTrail} />
        </Locator>
      )}
      <SpotField
        action="I'm here"
        onType={text => setWay(text ? 'typing' : undefined)}
        onPick={say}
      />
    </>
  );
}

type DialogProps = { onClose(): void; onAnswered?(): void };

export const WhereNowDialog = ({ onClose, onAnswered = onClose }: DialogProps) => (
  <Dialog title={WHERE_NOW} onCancel={onClose}>
    <WhereNow onAnswered={onAnswered} />
  </Dialog>
);

/** The question as a button, wherever the app cannot know. */
export function WhereNowButton({ isInBar }: { isInBar?: boolean }) {
  const [isAsking, setAsking] = useState(false);
  const ask = () => setAsking(true);
  return (
    <>
      {isInBar ? (
        <Touchable aria-label={WHERE_NOW} style={styles.inBar} onPress={ask}>
          <BarWords as={Box}>
            <Strong tone="accent">{WHERE_NOW}</Strong>
          </BarWords>
        </Touchable>
      ) : (
        <Button label={WHERE_NOW} style={styles.button} onPress={ask} />
      )}
      {isAsking && <WhereNowDialog onClose={() => setAsking(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  inBar: { maxWidth: '28%', marginRight: -space.md },
  button: { alignSelf: 'flex-start', marginHorizontal: space.lg, marginVertical: space.sm },
});
