/** The native stack, with an address for every route so that browser back and reload work. */

import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { useWords } from '@i18n/useWords';
import { useAdActive } from '@state/AdActive';
import { colors } from '@styles/theme';

import { LaterBackground, LaterScreen, prefetch } from './Later';
import { RouteFrame } from './RouteFrame';
import { CASE_PATHS } from './routes/CaseRoutes';
import { COURT_PATHS } from './routes/CourtRoutes';
import { DEADLINE_PATHS } from './routes/DeadlineRoutes';
import type { LaterParams, StackParams } from './types';
import { CaseListWrapper, HomeWrapper } from './wrappers/HomeWrappers';

const Stack = createNativeStackNavigator<StackParams>();

const LATER_PATHS: Record<keyof LaterParams, string> = {
  ...CASE_PATHS,
  ...COURT_PATHS,
  ...DEADLINE_PATHS,
  Settings: 'settings',
};
const LATER_ROUTES = Object.keys(LATER_PATHS) as (keyof LaterParams)[];

const LINKING: LinkingOptions<StackParams> = {
  enabled: Platform.OS === 'web',
  prefixes: [],
  config: { initialRouteName: 'Home', screens: { Home: '', CaseList: 'cases', ...LATER_PATHS } },
};

const THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: colors.background },
};

export function RootStack(): ReactElement {
  const { t } = useWords();
  const adActive = useAdActive();
  return (
    <NavigationContainer
      linking={LINKING}
      theme={THEME}
      documentTitle={{ formatter: () => t('common.appName') }}
      onReady={() => requestAnimationFrame(prefetch)}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, gestureEnabled: !adActive }}
        screenLayout={({ children }) => <RouteFrame>{children}</RouteFrame>}
      >
        <Stack.Screen name="Home" component={HomeWrapper} />
        <Stack.Screen name="CaseList" component={CaseListWrapper} />
        {LATER_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} component={LaterScreen} />
        ))}
      </Stack.Navigator>
      <LaterBackground />
    </NavigationContainer>
  );
}
