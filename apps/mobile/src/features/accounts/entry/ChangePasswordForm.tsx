import { sessionRoutes } from '@dms/domain/accounts';
import { updateUser } from '../../../platform';
import { PasswordField, Submit, useCommandForm } from '../../../ui';
import { useText } from './strings';

export function ChangePasswordForm({ onDone }: { onDone?: () => void }) {
  const t = useText();
  const form = useCommandForm(sessionRoutes.changePassword, {
    defaults: { current: '', next: '' },
    guard: false,
    success: t('passwordChanged'),
    onDone(user) {
      updateUser(user);
      onDone?.();
    },
  });
  return (
    <>
      <PasswordField
        form={form}
        name="current"
        label={t('current')}
        autoComplete="current-password"
        onSubmitEditing={() => form.setFocus('next')}
      />
      <PasswordField form={form} name="next" label={t('next')} hint={t('nextHint')} onSubmitEditing={form.submit} />
      <Submit form={form} label={t('changePassword')} />
    </>
  );
}
