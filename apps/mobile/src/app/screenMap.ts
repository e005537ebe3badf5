import type { Me } from '@dms/domain/accounts';
import { who, type Role } from '@dms/domain/core';
import { mdiDotsHorizontal } from '@mdi/js';
import { createContext, useContext } from 'react';
import { menuGroups, type ScreenEntry } from '../platform/navigation/manifest';
import { deferred } from './deferred';
import { features } from './features';

const more: ScreenEntry = {
  path: 'more',
  title: ['More', 'और'],
  roles: who.everyone,
  load: () => import('./MoreScreen'),
};

const allScreens = [...features.flatMap(({ screens }) => Object.entries(screens)), ['More', more] as const].map(
  ([name, entry]) => ({
    ...entry,
    name,
    icon: entry.menu?.icon ?? mdiDotsHorizontal,
    Component: deferred(entry.load),
  }),
);

export type AppScreen = (typeof allScreens)[number];

/** A record's screen takes the icon of its list. */
export function iconOf(name: string | undefined): string {
  const { menu, parent } = allScreens.find((screen) => screen.name === name) ?? {};
  return menu?.icon ?? (parent ? iconOf(parent) : mdiDotsHorizontal);
}

const stockistTabs = ['Home', 'Orders', 'Stock', 'Invoices', 'More'];
const tabsByRole: Record<Role, string[]> = {
  admin: ['Home', 'Orders', 'Partners', 'Reports', 'More'],
  superStockist: stockistTabs,
  distributor: stockistTabs,
  retailer: ['Home', 'Catalog', 'Orders', 'Invoices', 'More'],
  salesRep: ['Home', 'Today', 'Catalog', 'Orders', 'More'],
};
const tabsBeforeKyc = ['Kyc', 'Profile'];

/** The screens that a user can open, the first tab first, and how the menus list them. */
export function screenMapOf(me: Me) {
  const approved = me.org.type === 'company' || me.org.kycStatus === 'Approved';
  const open = allScreens.filter(
    ({ roles, when, beforeKyc }) => roles.includes(me.role) && (approved || beforeKyc) && (when?.(me) ?? true),
  );
  const tabs = (approved ? tabsByRole[me.role] : tabsBeforeKyc).flatMap((name) =>
    open.filter((screen) => screen.name === name),
  );
  const others = open.filter((screen) => !tabs.includes(screen));
  const groups = menuGroups
    .map((group) => ({
      group,
      screens: others.filter(({ menu }) => menu?.group === group && (menu.roles?.includes(me.role) ?? true)),
    }))
    .filter(({ screens }) => screens.length > 0);
  return { approved, screens: [...tabs, ...others], tabs, groups };
}

export type ScreenMap = ReturnType<typeof screenMapOf>;

export const ScreenMapContext = createContext<ScreenMap>({ approved: false, screens: [], tabs: [], groups: [] });
export const useScreenMap = () => useContext(ScreenMapContext);

export const isTab = ({ tabs }: ScreenMap, name?: string) => tabs.some((screen) => screen.name === name);
export const isOnRail = (map: ScreenMap, name?: string) =>
  isTab(map, name) || map.groups.some(({ screens }) => screens.some((screen) => screen.name === name));
