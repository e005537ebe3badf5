import { defineStrings } from '../../platform';

export const useText = defineStrings('notifications', {
  bell: ['Notifications', 'सूचनाएँ'],
  bellUnread: ['Notifications, {{count}} unread', 'सूचनाएँ, {{count}} बिना पढ़ी'],
  notification: ['Notification', 'सूचना'],
  unread: ['Unread', 'बिना पढ़ी'],
  markAllRead: ['Mark all read', 'सब पढ़ लीं'],
  none: ['No notifications yet', 'अभी कोई सूचना नहीं'],
  noneHint: [
    'News of orders, deliveries, payments and stock arrives here.',
    'ऑर्डर, डिलीवरी, भुगतान और स्टॉक की ख़बरें यहाँ आएँगी।',
  ],
  denied: ['Notifications are turned off', 'सूचनाएँ बंद हैं'],
  deniedHint: [
    "They still arrive here. For alerts, allow them in this device's settings.",
    'वे यहाँ आती रहेंगी। अलर्ट पाने के लिए डिवाइस की सेटिंग में अनुमति दें।',
  ],
  undetermined: ['Get an alert when something needs you', 'ज़रूरी काम आने पर अलर्ट पाएँ'],
  turnOn: ['Turn on', 'चालू करें'],
  settings: ['Settings', 'सेटिंग'],
});
