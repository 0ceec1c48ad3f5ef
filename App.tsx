import { ActivityIndicator, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { SingleTapProvider } from './src/components/singleTap';
import { Navigation, type NavigationProps } from './src/navigation/Navigation';
import type { AppStore } from './src/store/createStore';
import { useAppSelector } from './src/store/hooks';
import { AppThemeProvider } from './src/styles/AppThemeProvider';
import { nightPalette } from './src/styles/palettes';
import { SampleWarning } from './src/views/shell/SampleWarning';
import { useAppLifecycle } from './src/views/shell/useAppLifecycle';
import { UnitsProvider } from './src/views/useUnits';

function Content({ linking }: NavigationProps) {
  const ready = useAppSelector(state => state.session.ready);
  const { theme } = useAppSelector(state => state.settings);
  useAppLifecycle();
  if (!ready) {
    return (
      <ActivityIndicator aria-label="Opening" color={nightPalette.blaze} style={styles.root} />
    );
  }
  return (
    <AppThemeProvider choice={theme}>
      <SampleWarning />
      {/* Measures the insets that are left under the warning. */}
      <SafeAreaProvider>
        <SingleTapProvider>
          <UnitsProvider>
            <Navigation linking={linking} />
          </UnitsProvider>
        </SingleTapProvider>
      </SafeAreaProvider>
    </AppThemeProvider>
  );
}

export const App = ({ store, linking }: NavigationProps & { store: AppStore }) => (
  <GestureHandlerRootView style={styles.root}>
    <Provider store={store}>
      <SafeAreaProvider>
        <Content linking={linking} />
      </SafeAreaProvider>
    </Provider>
  </GestureHandlerRootView>
);

// The theme is unknown until the disk is read, so the first frame is dark for everyone.
const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: nightPalette.background },
});
