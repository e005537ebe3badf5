import { userRoutes, type User } from '@dms/domain/accounts';
import { mdiHistory, mdiStoreOutline } from '@mdi/js';
import { useState } from 'react';
import { navigate, useCommonText, useFormat, useMe, useParams, useRead, type ReadState } from '../../../platform';
import { Board, Button, Fact, FormDialog, Loaded, Row, Screen, Section, useCommandForm } from '../../../ui';
import { PersonFields, useRoleName, UserShield } from './parts';
import { useText } from './strings';
import { UserActions } from './UserActions';

function EditDialog({ user, onClose }: { user: User; onClose(): void }) {
  const t = useText();
  const common = useCommonText();
  const { id, name, login, email, territory, staff } = user;
  const form = useCommandForm(userRoutes.update, {
    defaults: { id, name, login, email, territory, staff },
    success: common('saved'),
    onDone: onClose,
  });
  return (
    <FormDialog form={form} title={t('editUser')} label={common('save')} onClose={onClose}>
      <PersonFields form={form} role={user.role} />
    </FormDialog>
  );
}

function Account({ user, query }: { user: User; query: ReadState }) {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const roleName = useRoleName();
  const me = useMe();
  const [editing, setEditing] = useState(false);
  const { id, orgId, status, deletionRequestedAt } = user;
  const manages = !me.staff && status !== 'erased';
  const edit = manages && <Button kind="text" label={common('edit')} onPress={() => setEditing(true)} />;
  return (
    <Screen query={query} width="form" footer={manages && <UserActions user={user} />}>
      <Board
        label={roleName(user)}
        value={user.name}
        note={deletionRequestedAt && t('askedOn', { date: f.date(deletionRequestedAt) })}
        aside={<UserShield status={status} />}
      />
      {status !== 'erased' && (
        <Section title={t('details')} action={edit}>
          <Fact label={t('login')} value={user.login} />
          <Fact label={t('email')} value={user.email} />
          <Fact label={t('territory')} value={user.role === 'salesRep' && (user.territory ?? t('noTerritory'))} />
          <Fact label={t('password')} value={user.mustChangePassword && t('stillIssued')} />
        </Section>
      )}
      <Section flush>
        <Row
          title={user.orgName}
          icon={mdiStoreOutline}
          onPress={() => (orgId === me.orgId ? navigate('Company') : navigate('Partner', { id: orgId }))}
        />
        {!me.staff && <Row title={t('activity')} icon={mdiHistory} onPress={() => navigate('Audit', { userId: id })} />}
      </Section>
      {editing && <EditDialog user={user} onClose={() => setEditing(false)} />}
    </Screen>
  );
}

export function UserView({ id }: { id: string }) {
  const query = useRead(userRoutes.get, { id });
  return <Loaded query={query}>{(user) => <Account user={user} query={query} />}</Loaded>;
}

export default function UserScreen() {
  return <UserView id={useParams<'User'>().id} />;
}
