import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useAppSelector } from '../store/hooks';
import { selectHasPlan } from '../store/plan/selectors';
import { ShareButton } from '../views/ahead/ShareButton';
import { Week } from '../views/ahead/Week';
import { StartChooser } from '../views/plan/StartChooser';
import { useStack, type TabRoutes } from './routes';
import { Screen } from './Screen';

type Props = BottomTabScreenProps<TabRoutes, 'Ahead'>;

// Apart, so that the top bar is not redrawn whenever the screen is covered.
function Content({ navigation }: Pick<Props, 'navigation'>) {
  const { navigate } = useStack();
  const hasPlan = useAppSelector(selectHasPlan);
  const isVisible = useIsFocused();
  const [visit, setVisit] = useState(0);
  useEffect(
    () => navigation.addListener('tabPress', () => setVisit(count => count + 1)),
    [navigation],
  );
  const openDay = useCallback((date: string) => navigate('Day', { date }), [navigate]);
  if (!hasPlan) return <StartChooser isVisible={isVisible} />;
  return <Week isVisible={isVisible} visit={visit} onOpenDay={openDay} />;
}

export function AheadScreen({ navigation }: Props) {
  return (
    <Screen title="Ahead" action={<ShareButton />}>
      <Content navigation={navigation} />
    </Screen>
  );
}
