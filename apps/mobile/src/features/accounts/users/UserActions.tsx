import { userRoutes, type User } from '@dms/domain/accounts';
import { useState } from 'react';
import { toast, useCommand, useCommonText, useMe } from '../../../platform';
import { Actions, Button, confirm } from '../../../ui';
import { CredentialsDialog } from './CredentialsDialog';
import { useText } from './strings';

export function UserActions({ user: { id, name, login, active, status } }: { user: User }) {
  const t = useText();
  const common = useCommonText();
  const isSelf = useMe().id === id;
  const isRequested = status === 'deletionRequested';
  const [password, setPassword] = useState<string>();
  const update = useCommand(userRoutes.update, { success: common('saved') });
  const erase = useCommand(userRoutes.erase, { success: t('erased') });
  const reset = useCommand(userRoutes.resetPassword, {
    onDone: (answer) => (answer.password ? setPassword(answer.password) : toast.error(t('passwordLost'))),
  });

  const agreesTo = (deed: 'reset' | 'deactivate' | 'reactivate' | 'erase') =>
    confirm({
      title: t(`${deed}Title`, { name }),
      message: t(`${deed}Hint`),
      action: t(deed),
      danger: deed === 'deactivate' || deed === 'erase',
    });

  return (
    <Actions>
      {active ? (
        <Button
          danger
          needsNetwork
          label={t('deactivate')}
          loading={update.pending}
          onPress={async () => (await agreesTo('deactivate')) && update.run({ id, active: false })}
        />
      ) : (
        <>
          <Button
            needsNetwork
            label={t('reactivate')}
            loading={update.pending}
            onPress={async () => (!isRequested || (await agreesTo('reactivate'))) && update.run({ id, active: true })}
          />
          <Button
            kind={isRequested ? 'next' : 'outlined'}
            danger
            needsNetwork
            label={t('erase')}
            loading={erase.pending}
            onPress={async () => (await agreesTo('erase')) && erase.run({ id })}
          />
        </>
      )}
      {active && !isSelf && (
        <Button
          needsNetwork
          label={t('reset')}
          loading={reset.pending}
          onPress={async () => (await agreesTo('reset')) && reset.run({ id })}
        />
      )}
      {password ? <CredentialsDialog {...{ name, login, password }} onClose={() => setPassword(undefined)} /> : null}
    </Actions>
  );
}
