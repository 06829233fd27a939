import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useMemo} from 'react';
import {SheetProvider} from 'react-native-actions-sheet';
import {useReducedMotion} from 'react-native-reanimated';
import {useTheme} from '../../components/hooks/use_theme';
import {navigationRef} from '../../components/layout/navigation_ref';
import {Workspace} from './Workspace';
import {ROUTES} from './routes';

const Stack = createNativeStackNavigator();

function buildNavigationTheme({scheme, colors}) {
  const base = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...base,
    colors: {
      ...base.colors,
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
    },
  };
}

export function AppNavigator() {
  const theme = useTheme();
  const motionOptions = useReducedMotion() && {animation: 'fade'};
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{enabled: false}}>
      <SheetProvider>
        <Workspace>
          <Stack.Navigator screenOptions={{headerShown: false}}>
            {ROUTES.map(route => (
              <Stack.Screen
                key={route.name}
                {...route}
                options={{...route.options, ...motionOptions}}
              />
            ))}
          </Stack.Navigator>
        </Workspace>
      </SheetProvider>
    </NavigationContainer>
  );
}
