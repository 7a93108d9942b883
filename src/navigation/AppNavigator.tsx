import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useColorScheme } from 'react-native';

import type { RouteParams } from './routes';
import { useColors } from '../hooks/useColors';
import { AboutScreen } from '../screens/AboutScreen';
import { EntryFormScreen } from '../screens/EntryFormScreen';
import { EntryListScreen } from '../screens/EntryListScreen';
import { FindByNameScreen } from '../screens/FindByNameScreen';
import { ImportReviewScreen } from '../screens/ImportReviewScreen';
import { ImportRowFormScreen } from '../screens/ImportRowFormScreen';
import { PasteEntriesScreen } from '../screens/PasteEntriesScreen';
import { RestaurantDetailsScreen } from '../screens/RestaurantDetailsScreen';
import { RestaurantSearchScreen } from '../screens/RestaurantSearchScreen';
import { ReviewPageScreen } from '../screens/ReviewPageScreen';
import { SettingsScreen } from '../screens/SettingsScreen';
import { SpinResultScreen } from '../screens/SpinResultScreen';
import { WheelScreen } from '../screens/WheelScreen';

const Stack = createNativeStackNavigator<RouteParams>();

export function AppNavigator(): ReactElement {
  const { background } = useColors();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background } };
  // The stack sets this, since React Native's StatusBar has no effect from iOS 27 on.
  const statusBarStyle = useColorScheme() === 'dark' ? 'light' : 'dark';

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={{ headerShown: false, statusBarStyle }}>
        <Stack.Screen name="Wheel" component={WheelScreen} options={{ statusBarStyle: 'light' }} />
        <Stack.Screen
          name="SpinResult"
          component={SpinResultScreen}
          options={{ animation: 'fade', statusBarStyle: 'light' }}
        />
        <Stack.Screen name="RestaurantSearch" component={RestaurantSearchScreen} />
        <Stack.Screen name="FindByName" component={FindByNameScreen} />
        <Stack.Screen name="RestaurantDetails" component={RestaurantDetailsScreen} />
        <Stack.Screen name="ReviewPage" component={ReviewPageScreen} />
        <Stack.Screen name="EntryList" component={EntryListScreen} />
        <Stack.Screen name="EntryForm" component={EntryFormScreen} />
        <Stack.Screen name="FindEntry" component={EntryFormScreen} />
        <Stack.Screen name="PasteEntries" component={PasteEntriesScreen} />
        <Stack.Screen name="ImportReview" component={ImportReviewScreen} />
        <Stack.Screen name="ImportRowForm" component={ImportRowFormScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
