import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useTheme } from '../theme';
import { SCREENS } from './screens';

const Stack = createNativeStackNavigator();

/** On these screens a drag from the left edge edits or orbits, so swipe-back is off. */
const CANVAS_ROUTES = ['Workbench', 'Models', 'SavedModel', 'SaddleCapture'];

export function Navigator({ initialState }) {
  const { colors, scheme } = useTheme();
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return (
    <NavigationContainer
      initialState={initialState}
      documentTitle={{ enabled: false }}
      theme={{ ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } }}
    >
      <Stack.Navigator
        screenOptions={({ route }) => ({
          headerShown: false,
          gestureEnabled: !CANVAS_ROUTES.includes(route.name),
          fullScreenGestureEnabled: false,
        })}
      >
        {Object.entries(SCREENS).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
