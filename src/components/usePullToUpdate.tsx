import { RefreshControl } from 'react-native';
import { useTheme } from 'styled-components/native';

/** The spinner goes at once: a weak link can take minutes, and the status line tells the rest. */
export function usePullToUpdate(onUpdate: () => void) {
  const { accent, raised } = useTheme().colors;
  const look = { tintColor: accent, colors: [accent], progressBackgroundColor: raised };
  return <RefreshControl refreshing={false} onRefresh={onUpdate} {...look} />;
}
