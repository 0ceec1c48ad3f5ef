import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Box } from '../../components/layout';
import { Caption } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { BAR_TEXT, space } from '../../styles/theme';

const STRIP = { textAlign: 'center', padding: space.xs } as const;

/** Stands over every screen of a build that is pointed at a test server. */
export function SampleWarning() {
  const { top } = useSafeAreaInsets();
  if (!useAppSelector(state => state.session.isSample)) return null;
  return (
    <Box testID="fixed-bar" ground="band" style={{ paddingTop: top }}>
      <Caption tone="blaze" heavy style={STRIP} {...BAR_TEXT}>
        Sample weather, not a forecast
      </Caption>
    </Box>
  );
}
