import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '../../components/layout';
import { BarWords, Caption } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { space } from '../../styles/theme';

/** Stands over every screen of a build that is pointed at a test server. */
export function SampleWarning() {
  const { top } = useSafeAreaInsets();
  if (!useAppSelector(state => state.session.isSample)) return null;
  return (
    <BarWords as={Box} ground="band" style={{ paddingTop: top }}>
      <Caption tone="blaze" heavy style={styles.strip}>
        Sample weather, not a forecast
      </Caption>
    </BarWords>
  );
}

const styles = StyleSheet.create({
  strip: { textAlign: 'center', padding: space.xs },
});
