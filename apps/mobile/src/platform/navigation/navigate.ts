import { createNavigationContainerRef, StackActions, useRoute, type ParamListBase } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import type { ScreenName } from './manifest';

export const navigationRef = createNavigationContainerRef<ParamListBase>();

/** A screen's name and, where it has them, its parameters. */
export type Destination = {
  [Name in ScreenName]: undefined extends Screens[Name]
    ? [name: Name, params?: Screens[Name]]
    : [name: Name, params: Screens[Name]];
}[ScreenName];

const definedOnly = (params?: object) =>
  params && Object.fromEntries(Object.entries(params).filter(([, value]) => value != null));

export function navigate(...[name, params]: Destination) {
  const current = navigationRef.getCurrentRoute();
  // A double tap opens one screen.
  if (current?.name === name && JSON.stringify(current.params) === JSON.stringify(definedOnly(params))) return;
  navigationRef.dispatch(StackActions.push(name, definedOnly(params)));
}

/** Takes this screen's place, as a saved form gives way to its record. */
export function replace(...[name, params]: Destination) {
  navigationRef.dispatch(StackActions.replace(name, definedOnly(params)));
}

/** A screen that was opened by its address has nothing behind it, and gives way to `fallback` or the first screen. */
export function goBack(fallback?: ScreenName) {
  if (navigationRef.canGoBack()) return navigationRef.goBack();
  const names = navigationRef.getRootState()?.routeNames ?? [];
  const name = fallback && names.includes(fallback) ? fallback : names[0];
  if (name) navigationRef.dispatch(StackActions.replace(name));
}

type Params<Name extends ScreenName> = NonNullable<Screens[Name]>;
const none = {};

/** This screen's parameters: `useParams<'Order'>().id`. */
export const useParams = <Name extends ScreenName>() => (useRoute().params ?? none) as Params<Name>;

export const OpenScreensContext = createContext<ReadonlySet<string>>(new Set());

/** Tells whether this user has a screen, so that a link to it is worth showing. */
export function useCanOpen() {
  const open = useContext(OpenScreensContext);
  return (name: ScreenName) => open.has(name);
}
