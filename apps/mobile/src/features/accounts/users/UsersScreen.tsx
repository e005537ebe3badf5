import { userRoutes, userStatuses, userStatusNames } from '@dms/domain/accounts';
import { roles } from '@dms/domain/core';
import { mdiPlus } from '@mdi/js';
import { useState } from 'react';
import { navigate, useCommonText, useFormat, useMe } from '../../../platform';
import { labelled, RecordList, useIsWide } from '../../../ui';
import { IssueLoginDialog } from './IssueLoginDialog';
import { loginOf, useRoleName, UserShield } from './parts';
import { useText } from './strings';
import { UserView } from './UserScreen';

export default function UsersScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const roleName = useRoleName();
  const wide = useIsWide();
  const { staff } = useMe();
  const [issuing, setIssuing] = useState(false);
  const statuses = f.options(userStatuses, userStatusNames);
  return (
    <>
      <RecordList
        name="users"
        route={userRoutes.list}
        exportAs="users"
        search={t('searchHint')}
        filters={[
          { name: 'orgId', label: t('oneOrg'), kind: 'link' },
          { name: 'role', label: t('role'), options: labelled(roles, common) },
          { name: 'status', label: common('status'), options: statuses },
        ]}
        columns={[
          { title: common('name'), cell: ({ name }) => name, flex: 1.3 },
          { title: t('login'), cell: loginOf, phone: 'hidden' },
          { title: t('role'), cell: roleName },
          { title: t('organisation'), cell: ({ name, orgName }) => (wide || orgName !== name) && orgName, flex: 1.3 },
          { title: common('status'), cell: ({ status }) => <UserShield status={status} />, phone: 'status' },
        ]}
        onOpen={({ id }) => navigate('User', { id })}
        detail={({ id }) => <UserView id={id} />}
        actions={[!staff && { kind: 'next', icon: mdiPlus, label: t('issue'), onPress: () => setIssuing(true) }]}
      />
      {issuing && <IssueLoginDialog onClose={() => setIssuing(false)} />}
    </>
  );
}
