import { signOut, useCommonText } from '../../../platform';
import { Button } from '../../../ui';
import { ChangePasswordForm } from './ChangePasswordForm';
import { EntryFrame } from './EntryFrame';
import { useText } from './strings';

export function FirstPasswordScreen() {
  const t = useText();
  const common = useCommonText();
  return (
    <EntryFrame title={t('choosePassword')} intro={t('whyPassword')}>
      <ChangePasswordForm />
      <Button kind="text" label={common('signOut')} onPress={signOut} />
    </EntryFrame>
  );
}
