import { notificationRoutes, type Notification } from '@dms/domain/notifications';
import { mdiBellOutline, mdiCheckAll, mdiCircleMedium } from '@mdi/js';
import { useCommand, useCommonText, useFormat } from '../../platform';
import { RecordList, Shield, Stack, Text } from '../../ui';
import { PermissionBanner, usePermission } from './PermissionBanner';
import { useText } from './strings';
import { useOpenNotification, useUnread } from './useInbox';

function Message({ title, text, read }: Notification) {
  return (
    <Stack gap="none">
      <Text variant={read ? 'body' : 'strong'}>{title}</Text>
      <Text variant="small" tone={read ? 'muted' : 'ink'}>
        {text}
      </Text>
    </Stack>
  );
}

export default function InboxScreen() {
  const t = useText();
  const common = useCommonText();
  const f = useFormat();
  const open = useOpenNotification();
  const markAllRead = useCommand(notificationRoutes.markAllRead);
  const alerts = usePermission();
  const newestUnread = useUnread()?.newest[0];
  return (
    <RecordList
      name="inbox"
      exportAs="notifications"
      route={notificationRoutes.list}
      filters={[{ name: 'unread', label: t('unread'), kind: 'toggle' }]}
      header={alerts.permission && alerts.permission !== 'granted' && <PermissionBanner {...alerts} />}
      columns={[
        { title: t('notification'), cell: (item) => <Message {...item} />, flex: 4 },
        { title: common('date'), cell: ({ at }) => f.instant(at) },
        {
          title: common('status'),
          cell: ({ read }) => !read && <Shield tone="info" icon={mdiCircleMedium} label={t('unread')} />,
          phone: 'status',
        },
      ]}
      onOpen={open}
      actions={[
        newestUnread && {
          label: t('markAllRead'),
          icon: mdiCheckAll,
          needsNetwork: true,
          loading: markAllRead.pending,
          onPress: () => markAllRead.run({ upToId: newestUnread.id }),
        },
      ]}
      empty={{ title: t('none'), message: t('noneHint'), icon: mdiBellOutline }}
    />
  );
}
