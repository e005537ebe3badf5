import { orgRoutes } from '@dms/domain/accounts';
import { signOut, updateUser, useCommonText, useMe } from '../../../platform';
import { AddressFields, Button, StateField, Submit, TextField, useCommandForm } from '../../../ui';
import { EntryFrame } from './EntryFrame';
import { useText } from './strings';

export function CompanySetupScreen() {
  const t = useText();
  const common = useCommonText();
  const me = useMe();
  const form = useCommandForm(orgRoutes.setUpCompany, {
    onDone: ({ name, stateCode }) => updateUser({ ...me, org: { ...me.org, name, stateCode } }),
  });
  return (
    <EntryFrame title={t('setUp')} intro={t('whySetUp')}>
      <TextField form={form} name="name" label={t('companyName')} autoCapitalize="words" />
      <StateField form={form} name="stateCode" />
      <TextField
        form={form}
        name="gstin"
        label={t('gstin')}
        optional
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={15}
      />
      <AddressFields form={form} name="address" optional />
      <Submit form={form} label={t('start')}>
        <Button kind="text" label={common('signOut')} onPress={signOut} />
      </Submit>
    </EntryFrame>
  );
}
