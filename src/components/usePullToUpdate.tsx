import { RefreshControl } from 'react-native';
import { useTheme } from 'styled-components/native';

/** The spinner goes at once: a weak link can take minutes, and the status line tells the rest. */
export function usePullToUpdate(onUpdate: () => void) {
  const { accent, raised } = useTheme().colors;
  return (
    <RefreshControl
      testID="pull-to-update"
      refreshing={false}
      onRefresh={onUpdate}
      tintColor={accent}
      colors={[accent]}
      progressBackgroundColor={raised}
    />
  );
}
