import { userRoutes, type Org } from '@dms/domain/accounts';
import { useState } from 'react';
import { navigate, useMe, useRead } from '../../../platform';
import { Button, Loaded, Row, Section, Text } from '../../../ui';
import { IssueLoginDialog } from './IssueLoginDialog';
import { loginOf, useRoleName, UserShield } from './parts';
import { useText } from './strings';

const LOGINS_SHOWN = 8;

export function LoginsSection({ org }: { org: Org }) {
  const t = useText();
  const roleName = useRoleName();
  const { staff } = useMe();
  const query = useRead(userRoutes.list, { orgId: org.id, limit: LOGINS_SHOWN });
  const [issuing, setIssuing] = useState(false);
  const issue = !staff && <Button kind="text" label={t('issue')} onPress={() => setIssuing(true)} />;
  const users = query.data?.items ?? [];
  return (
    <>
      <Section title={t('logins')} action={issue} flush={users.length > 0}>
        {users.length === 0 && <Loaded query={query}>{() => <Text tone="muted">{t('noLogins')}</Text>}</Loaded>}
        {users.map((user) => (
          <Row
            key={user.id}
            title={user.name}
            subtitle={[loginOf(user), roleName(user)].filter(Boolean).join(' · ')}
            status={!user.active && <UserShield status={user.status} />}
            onPress={() => navigate('User', { id: user.id })}
          />
        ))}
        {query.data?.nextCursor ? (
          <Row title={t('allLogins')} onPress={() => navigate('Users', { orgId: org.id })} />
        ) : null}
      </Section>
      {issuing && <IssueLoginDialog org={org} onClose={() => setIssuing(false)} />}
    </>
  );
}
