import type { Me } from '@dms/domain/accounts';
import type { Role } from '@dms/domain/core';
import type { ComponentType } from 'react';
import type { Wording } from '../i18n/strings';

declare global {
  /** Every screen's parameters, by name. Each feature adds its own. They travel in addresses, so they are strings. */
  interface Screens {
    More: undefined;
  }
}

export type ScreenName = keyof Screens;

export const menuGroups = ['trade', 'stock', 'money', 'growth', 'company', 'account'] as const;
export type MenuGroup = (typeof menuGroups)[number];

export interface ScreenEntry {
  /** Its address, such as `orders/:id`. Other parameters go in the query. */
  path: string;
  title: Wording;
  roles: readonly Role[];
  /** Narrows `roles`, for example to owners. */
  when?: (me: Me) => boolean;
  /** Lists it in More and on the rail, for `roles` or only for some of them. */
  menu?: { group: MenuGroup; icon: string; roles?: readonly Role[] };
  /** Open to a partner whose KYC is not approved. */
  beforeKyc?: true;
  /** Where Back leads when the screen was opened by its address. */
  parent?: ScreenName;
  load(): Promise<{ default: ComponentType }>;
}

export interface Feature {
  screens: Partial<Record<ScreenName, ScreenEntry>>;
  /** Sits at the end of every header once KYC is approved. */
  HeaderAction?: ComponentType;
  /** Mounted for as long as someone is signed in. */
  Background?: ComponentType;
}

export const defineFeature = (feature: Feature): Feature => feature;
