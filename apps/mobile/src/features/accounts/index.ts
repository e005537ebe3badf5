import { proposers } from '@dms/domain/accounts';
import { who } from '@dms/domain/core';
import {
  mdiAccountCircleOutline,
  mdiAccountMultipleOutline,
  mdiDomain,
  mdiStoreOutline,
  mdiStorePlusOutline,
} from '@mdi/js';
import { defineFeature } from '../../platform';

export { CompanySetupScreen } from './entry/CompanySetupScreen';
export { FirstPasswordScreen } from './entry/FirstPasswordScreen';
export { ServerAddressScreen } from './entry/ServerAddressScreen';
export { SignInScreen } from './entry/SignInScreen';

declare global {
  interface Screens {
    Partners: { type?: string; kycStatus?: string; territory?: string; parentOrgId?: string } | undefined;
    Partner: { id: string };
    Company: undefined;
    Users: { orgId?: string; role?: string; status?: string } | undefined;
    User: { id: string };
    Profile: undefined;
    Proposals: { status?: string } | undefined;
    Proposal: { id: string };
    ProposeShop: undefined;
  }
}

export const accountsFeature = defineFeature({
  screens: {
    Partners: {
      path: 'partners',
      title: ['Partners', 'पार्टनर'],
      roles: [...who.sellers, ...who.rep],
      menu: { group: 'trade', icon: mdiStoreOutline },
      load: () => import('./partners/PartnersScreen'),
    },
    Partner: {
      path: 'partners/:id',
      title: ['Partner', 'पार्टनर'],
      roles: who.everyone,
      parent: 'Partners',
      load: () => import('./partners/PartnerScreen'),
    },
    Proposals: {
      path: 'proposals',
      title: ['Proposed shops', 'प्रस्तावित दुकानें'],
      roles: [...who.admin, ...proposers],
      menu: { group: 'growth', icon: mdiStorePlusOutline },
      load: () => import('./proposals/ProposalsScreen'),
    },
    Proposal: {
      path: 'proposals/:id',
      title: ['Proposed shop', 'प्रस्तावित दुकान'],
      roles: [...who.admin, ...proposers],
      parent: 'Proposals',
      load: () => import('./proposals/ProposalScreen'),
    },
    ProposeShop: {
      path: 'propose-shop',
      title: ['Propose a shop', 'नई दुकान का प्रस्ताव'],
      roles: proposers,
      when: (me) => !me.staff,
      parent: 'Proposals',
      load: () => import('./proposals/ProposeShopScreen'),
    },
    Users: {
      path: 'users',
      title: ['Users', 'यूज़र'],
      roles: who.admin,
      menu: { group: 'company', icon: mdiAccountMultipleOutline },
      load: () => import('./users/UsersScreen'),
    },
    User: {
      path: 'users/:id',
      title: ['User', 'यूज़र'],
      roles: who.admin,
      parent: 'Users',
      load: () => import('./users/UserScreen'),
    },
    Company: {
      path: 'company',
      title: ['Company details', 'कंपनी का विवरण'],
      roles: who.admin,
      menu: { group: 'company', icon: mdiDomain },
      load: () => import('./partners/CompanyScreen'),
    },
    Profile: {
      path: 'profile',
      title: ['Profile', 'प्रोफ़ाइल'],
      roles: who.everyone,
      beforeKyc: true,
      menu: { group: 'account', icon: mdiAccountCircleOutline },
      load: () => import('./profile/ProfileScreen'),
    },
  },
});
