import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AboutScreen } from '~/features/about/AboutScreen';
import { LicencesScreen } from '~/features/about/LicencesScreen';
import { BikeScreen } from '~/features/bike/BikeScreen';
import { EffectsScreen } from '~/features/effects/EffectsScreen';
import { FavouritesScreen } from '~/features/favourites/FavouritesScreen';
import { LayoutEditorScreen } from '~/features/layouts/editor/LayoutEditorScreen';
import { LiveScreen } from '~/features/live/LiveScreen';
import { SettingsScreen } from '~/features/settings/SettingsScreen';
import { useTestPattern } from '~/store/context';
import { DARK_COLORS } from '~/theme/tokens';
import type { StackParamList, TabParamList } from './routes';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<StackParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

const THEME = { ...DarkTheme, colors: { ...DarkTheme.colors, background: DARK_COLORS.previewBackground } };

function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Effects" component={EffectsScreen} />
      <Tab.Screen name="Favourites" component={FavouritesScreen} />
      <Tab.Screen name="Bike" component={BikeScreen} />
      <Tab.Screen name="Live" component={LiveScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator({ onReady }: { onReady: () => void }) {
  const stopTest = useTestPattern((state) => state.stopTest);
  return (
    <NavigationContainer theme={THEME} onReady={onReady}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {/* Only the tabs have a Stop button, so a test ends when another screen covers them. */}
        <Stack.Screen name="Tabs" component={Tabs} listeners={{ blur: stopTest }} />
        <Stack.Screen name="LayoutEditor" component={LayoutEditorScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
        <Stack.Screen name="Licences" component={LicencesScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
