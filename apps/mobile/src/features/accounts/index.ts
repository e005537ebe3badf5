import { defineFeature } from '../../platform';

export { CompanySetupScreen } from './entry/CompanySetupScreen';
export { FirstPasswordScreen } from './entry/FirstPasswordScreen';
export { ServerAddressScreen } from './entry/ServerAddressScreen';
export { SignInScreen } from './entry/SignInScreen';

declare global {
  interface Screens {
    Profile: undefined;
    Partners: undefined;
    Partner: { id: string };
  }
}

export const accountsFeature = defineFeature({ screens: {} });
