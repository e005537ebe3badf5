import type { LocalNotices, NoticePermission } from './types';

const listeners = new Set<Parameters<LocalNotices['onTap']>[0]>();

function permission(): NoticePermission {
  if (typeof Notification === 'undefined') return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export const localNotices: LocalNotices = {
  permission: async () => permission(),
  async askPermission() {
    if (permission() === 'undetermined') await Notification.requestPermission();
    return permission();
  },
  async show({ id, title, body, data }) {
    if (permission() !== 'granted') return;
    try {
      new Notification(title, { body, tag: id }).onclick = () => {
        window.focus();
        for (const listener of listeners) listener(data, id);
      };
    } catch {
      // Chrome on Android shows notifications only from a service worker. The inbox still has them.
    }
  },
  onTap(listener) {
    listeners.add(listener);
    return () => void listeners.delete(listener);
  },
};
