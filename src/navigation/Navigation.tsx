import { NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from 'styled-components/native';
import { DayScreen } from '../screens/DayScreen';
import { withErrorBoundary } from '../screens/FailedScreen';
import { HourlyScreen } from '../screens/HourlyScreen';
import type { StackRoutes } from '../screens/routes';
import { ShelterDetailScreen } from '../screens/ShelterDetailScreen';
import { StateScreen } from '../screens/StateScreen';
import { Tabs } from './Tabs';

const Stack = createNativeStackNavigator<StackRoutes>();

/** Only the web build has addresses. */
export type NavigationProps = { linking?: LinkingOptions<StackRoutes> };

export const Navigation = (props: NavigationProps) => (
  <NavigationContainer theme={useTheme().navigation} documentTitle={{ enabled: false }} {...props}>
    <Stack.Navigator
      screenLayout={withErrorBoundary}
      screenOptions={{ headerShown: false, statusBarStyle: 'light' }}
    >
      <Stack.Screen name="Tabs" component={Tabs} />
      <Stack.Screen name="Day" component={DayScreen} />
      <Stack.Screen name="State" component={StateScreen} />
      <Stack.Screen name="ShelterDetail" component={ShelterDetailScreen} />
      <Stack.Screen name="Hourly" component={HourlyScreen} />
    </Stack.Navigator>
  </NavigationContainer>
);
