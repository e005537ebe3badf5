import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useIsFocused,
  useNavigationState,
  useRoute,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import app from '../../app.json';
import { inLanguage, useLanguage, useMe, useSession } from '../platform';
import { InViewContext } from '../platform/navigation/inView';
import { navigationRef, OpenScreensContext } from '../platform/navigation/navigate';
import { ScreenIconContext, useColors, useIsDark, useIsWide } from '../ui';
import { BackgroundWork } from './BackgroundWork';
import { Header, titleOf } from './Header';
import { linkingFor } from './linking';
import { Rail } from './Rail';
import { iconOf, isTab, screenMapOf, ScreenMapContext, type ScreenMap } from './screenMap';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator();

const SCREENS_KEPT_MOUNTED = 6;

/** A browser's history grows all day, so screens far behind are unmounted until Back nears them. */
function Page({ children }: { children: ReactNode }) {
  const { key, name } = useRoute();
  const icon = iconOf(name);
  const near = useNavigationState(({ routes }) =>
    routes.slice(-SCREENS_KEPT_MOUNTED).some((route) => route.key === key),
  );
  return (
    <View role="main" style={styles.fill}>
      <InViewContext value={useIsFocused()}>
        <ScreenIconContext value={icon}>{near && children}</ScreenIconContext>
      </InViewContext>
    </View>
  );
}

function forgetAddressAfterSignOut() {
  if (Platform.OS === 'web' && useSession.getState().ended === 'signedOut') window.history.replaceState(null, '', '/');
}

export function Shell() {
  const me = useMe();
  const map = useMemo(() => screenMapOf(me), [me]);
  const names = useMemo(() => new Set(map.screens.map(({ name }) => name)), [map]);
  useEffect(() => forgetAddressAfterSignOut, []);
  return (
    <ScreenMapContext value={map}>
      <OpenScreensContext value={names}>{names.size > 0 && <Navigation map={map} />}</OpenScreensContext>
    </ScreenMapContext>
  );
}

function Navigation({ map }: { map: ScreenMap }) {
  const colors = useColors();
  const wide = useIsWide();
  const language = useLanguage();
  const { left, right, bottom } = useSafeAreaInsets();
  const base = useIsDark() ? DarkTheme : DefaultTheme;
  const [trail, setTrail] = useState<string[]>();
  const follow = () => setTrail(navigationRef.getRootState()?.routes.map(({ name }) => name));
  const current = trail?.at(-1);
  const showsTabs = !wide && isTab(map, current);
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linkingFor(map)}
      theme={{ ...base, colors: { ...base.colors, background: colors.ground } }}
      documentTitle={{ formatter: (options) => [titleOf(options), app.expo.name].filter(Boolean).join(' · ') }}
      onReady={follow}
      onStateChange={follow}
    >
      <View style={[styles.frame, { paddingLeft: left, paddingRight: right }]}>
        {wide && <Rail trail={trail ?? []} />}
        <View style={[styles.fill, !showsTabs && { paddingBottom: bottom, backgroundColor: colors.surface }]}>
          <Stack.Navigator
            screenOptions={{ header: (props) => <Header {...props} /> }}
            screenLayout={({ children }) => <Page>{children}</Page>}
          >
            {map.screens.map(({ name, title, Component }) => (
              <Stack.Screen
                key={name}
                name={name}
                navigationKey={String(map.approved)}
                component={Component}
                options={{
                  title: inLanguage(title, language),
                  animation: wide || isTab(map, name) ? 'none' : 'default',
                }}
              />
            ))}
          </Stack.Navigator>
          {showsTabs && <TabBar current={current} />}
        </View>
      </View>
      {trail && <BackgroundWork />}
    </NavigationContainer>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1, minWidth: 0 }, frame: { flex: 1, flexDirection: 'row' } });
