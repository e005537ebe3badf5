import { sessionRoutes } from '@dms/domain/accounts';
import { ApiError, canChooseServer, setServerAddress, startSession, useSession } from '../../../platform';
import { Banner, Button, PasswordField, Text, TextField, useCommandForm } from '../../../ui';
import { EntryFrame } from './EntryFrame';
import { useText } from './strings';

function Failure({ error }: { error: unknown }) {
  const t = useText();
  if (!(error instanceof ApiError && error.refused)) return <Banner tone="bad" message={t('unavailable')} />;
  return (
    <Banner tone="bad" message={error.message} detail={error.code === 'accountNotFound' ? t('checkBoth') : undefined} />
  );
}

export function SignInScreen() {
  const t = useText();
  const expired = useSession(({ ended }) => ended === 'expired' || ended === 'revoked');
  const form = useCommandForm(sessionRoutes.signIn, {
    defaults: { login: '', password: '' },
    guard: false,
    onDone: startSession,
  });
  return (
    <EntryFrame title={t('signIn')}>
      {expired && !form.error && <Banner message={t('expired')} />}
      <TextField
        form={form}
        name="login"
        label={t('login')}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField
        form={form}
        name="password"
        label={t('password')}
        autoComplete="current-password"
        enterKeyHint="go"
        onSubmitEditing={form.submit}
      />
      {form.error ? <Failure error={form.error} /> : null}
      <Button kind="next" label={t('signIn')} loading={form.pending} onPress={form.submit} />
      <Text variant="small">{t('issued')}</Text>
      {canChooseServer && <Button kind="text" label={t('changeServer')} onPress={() => setServerAddress(null)} />}
    </EntryFrame>
  );
}
