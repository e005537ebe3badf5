import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { localNotices, useLiveNotifications, useStored, type LiveNotification } from '../../platform';
import { useOpenNotification, useUnread } from './useInbox';

type Notice = Omit<LiveNotification, 'type'>;

/** A browser may ask only on a press, which the inbox offers. */
async function askOnPhone() {
  if (Platform.OS !== 'web' && (await localNotices.permission()) === 'undetermined') await localNotices.askPermission();
}

/** Shows each notification on the device once: from the socket, or at launch for those that came while it was closed. */
export function DeviceNotices() {
  const open = useOpenNotification();
  const unread = useUnread();
  const [newestShownId, setNewestShownId] = useStored('notifications/newestShown', '');
  const [shownIds] = useState(() => new Set<string>());

  function show(notice: Notice) {
    if (shownIds.has(notice.id)) return;
    shownIds.add(notice.id);
    if (notice.id > newestShownId) setNewestShownId(notice.id);
    // The inbox has it whatever the device does.
    localNotices.show(notice).catch(() => undefined);
  }

  const catchUp = useEffectEvent((newest: NonNullable<typeof unread>['newest']) => {
    const missed = newest.filter(({ id }) => id > newestShownId).reverse();
    for (const { id, title, text, kind, refId } of missed) show({ id, title, body: text, data: { kind, refId } });
  });
  const onTap = useEffectEvent((data: Notice['data'], id: string) => open({ id, ...data }));

  useLiveNotifications(show);
  useEffect(() => unread && catchUp(unread.newest), [unread]);
  useEffect(() => localNotices.onTap((data, id) => onTap(data, id)), []);
  useEffect(() => void askOnPhone(), []);
  return null;
}
