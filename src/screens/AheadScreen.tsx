import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { useAppSelector } from '../store/hooks';
import { ShareButton } from '../views/ahead/ShareButton';
import { StartChooser } from '../views/ahead/StartChooser';
import { Week } from '../views/ahead/Week';
import { useStack, type TabRoutes } from './routes';
import { Screen } from './Screen';

type Props = BottomTabScreenProps<TabRoutes, 'Ahead'>;

// Apart, so that the top bar is not redrawn whenever the screen is covered.
function Content({ navigation, hasPlan }: Pick<Props, 'navigation'> & { hasPlan: boolean }) {
  const { navigate } = useStack();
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
  const hasPlan = useAppSelector(state => state.plan.start !== null);
  return (
    <Screen title="Ahead" action={hasPlan && <ShareButton />}>
      <Content navigation={navigation} hasPlan={hasPlan} />
    </Screen>
  );
}
