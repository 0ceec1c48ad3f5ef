import { useSafeAreaInsets } from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { BAR_TEXT, space } from '../../styles/theme';

/** Stands over every screen of a build that is pointed at a test server. */
export function SampleWarning() {
  const { top } = useSafeAreaInsets();
  if (!useAppSelector(state => state.session.isSample)) return null;
  return (
    <Strip testID="fixed-bar" style={{ paddingTop: top + space.xs }}>
      <Text variant="labelMedium" tone="blaze" heavy {...BAR_TEXT}>
        Sample weather, not a forecast
      </Text>
    </Strip>
  );
}

const Strip = styled.View`
  align-items: center;
  padding: ${space.xs}px;
  background-color: ${({ theme }) => theme.colors.band};
`;
