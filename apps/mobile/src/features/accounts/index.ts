import { defineFeature } from '../../platform';

export { CompanySetupScreen } from './entry/CompanySetupScreen';
export { FirstPasswordScreen } from './entry/FirstPasswordScreen';
export { ServerAddressScreen } from './entry/ServerAddressScreen';
export { SignInScreen } from './entry/SignInScreen';

declare global {
  interface Screens {
    Partners: { type?: string; kycStatus?: string; territory?: string } | undefined;
    Partner: { id: string };
    Users: undefined;
    User: { id: string };
    Profile: undefined;
    Proposals: undefined;
    Proposal: { id: string };
    ProposeShop: undefined;
  }
}

export const accountsFeature = defineFeature({ screens: {} });
