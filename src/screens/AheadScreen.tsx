import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useAppSelector } from '../store/hooks';
import { ShareButton } from '../views/ahead/ShareButton';
import { StartChooser } from '../views/ahead/StartChooser';
import { Week } from '../views/ahead/Week';
import { useStack, type TabRoutes } from './routes';
import { Screen } from './Screen';

export function AheadScreen({ navigation }: BottomTabScreenProps<TabRoutes, 'Ahead'>) {
  const { navigate } = useStack();
  const isVisible = useIsFocused();
  const hasPlan = useAppSelector(state => state.plan.start !== null);
  const [visit, setVisit] = useState(0);
  useEffect(
    () => navigation.addListener('tabPress', () => setVisit(count => count + 1)),
    [navigation],
  );
  const openDay = useCallback((date: string) => navigate('Day', { date }), [navigate]);
  return (
    <Screen title="Ahead" action={hasPlan && <ShareButton />}>
      {hasPlan ? (
        <Week isVisible={isVisible} visit={visit} onOpenDay={openDay} />
      ) : (
        <StartChooser isVisible={isVisible} />
      )}
    </Screen>
  );
}
