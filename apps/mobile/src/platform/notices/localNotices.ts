import * as Notifications from 'expo-notifications';
import type { LocalNotices, Notice, NoticePermission } from './types';

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

const channelId = 'trade';

// Android asks for permission only once a channel exists.
const openChannel = () =>
  Notifications.setNotificationChannelAsync(channelId, {
    name: 'B2B DMS',
    importance: Notifications.AndroidImportance.HIGH,
  });

export const localNotices: LocalNotices = {
  permission: async () => (await Notifications.getPermissionsAsync()).status as NoticePermission,
  async askPermission() {
    await openChannel();
    return (await Notifications.requestPermissionsAsync()).status as NoticePermission;
  },
  async show({ id, title, body, data }) {
    if ((await localNotices.permission()) !== 'granted') return;
    await openChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: id,
      content: { title, body, data },
      trigger: { channelId },
    });
  },
  onTap(listener) {
    const report = (response: Notifications.NotificationResponse | null) => {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      const { content, identifier } = response.notification.request;
      listener(content.data as Notice['data'], identifier);
    };
    report(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(report);
    return () => subscription.remove();
  },
};
