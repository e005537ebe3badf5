import {
  CommonActions,
  StackActions,
  getStateFromPath,
  type LinkingOptions,
  type ParamListBase,
} from '@react-navigation/native';
import { Platform } from 'react-native';
import app from '../../app.json';
import { navigationRef } from '../platform/navigation/navigate';
import type { ScreenMap } from './screenMap';

export function linkingFor({ screens }: ScreenMap): LinkingOptions<ParamListBase> {
  return {
    prefixes: [`${app.expo.scheme}://`],
    config: { screens: Object.fromEntries(screens.map(({ name, path }) => [name, path])) },
    // An address that this user does not have leads to their first screen.
    getStateFromPath: (path, options) =>
      getStateFromPath(path, options) ?? { routes: screens.slice(0, 1).map(({ name }) => ({ name })) },
  };
}

/** In a browser, every move joins the history. On a phone, a tab starts afresh, with only the first tab behind it. */
export function openSection(name: string) {
  const { routes = [], routeNames = [] } = navigationRef.getRootState() ?? {};
  const current = routes.at(-1);
  if (current?.name === name && !current.params) return;
  if (Platform.OS === 'web') return navigationRef.dispatch(StackActions.push(name));
  const [first = name] = routeNames;
  // Keeping its key keeps the first tab mounted.
  const base = { name: first, key: routes.find((route) => route.name === first)?.key };
  const next = name === first ? [base] : [base, { name }];
  navigationRef.dispatch(CommonActions.reset({ index: next.length - 1, routes: next }));
}
