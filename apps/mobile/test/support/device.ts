// Stands in for the phone's native modules. Everything above them, and the server, is real.
import { jest } from '@jest/globals';

Object.assign(globalThis, (globalThis as { realNetwork?: object }).realNetwork);

jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-font', () => ({ useFonts: () => [true, null] }));
jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
  getRandomBytes: require('node:crypto').randomBytes,
}));

jest.mock('react-native-mmkv', () => ({
  createMMKV() {
    const values = new Map<string, string>();
    return {
      getString: (key: string) => values.get(key),
      set: (key: string, value: string) => void values.set(key, value),
      remove: (key: string) => values.delete(key),
      clearAll: () => values.clear(),
    };
  },
}));

jest.mock('expo-secure-store', () => {
  const values = new Map<string, string>();
  return {
    getItem: (key: string) => values.get(key) ?? null,
    setItem: (key: string, value: string) => values.set(key, value),
  };
});

jest.mock('@react-native-community/netinfo', () => ({
  configure() {},
  addEventListener: require('./phone').phone.watchConnection,
}));

jest.mock('@react-native-documents/picker', () => ({
  errorCodes: {},
  isErrorWithCode: () => false,
  pick: async () => [require('./phone').phone.nextFile],
  keepLocalCopy: async ({ files }: { files: { uri: string }[] }) =>
    files.map(({ uri }) => ({ status: 'success', localUri: uri })),
}));

jest.mock('expo-file-system', () => ({
  Paths: { cache: 'cache' },
  File: class {
    files: Map<string, Uint8Array> = require('./phone').phone.files;
    uri: string;
    constructor(...parts: string[]) {
      this.uri = parts.join('/');
    }
    get size() {
      return this.files.get(this.uri)?.length ?? 0;
    }
    bytes = async () => this.files.get(this.uri);
    create() {}
    write = (bytes: Uint8Array) => this.files.set(this.uri, bytes);
  },
}));

jest.mock('expo-sharing', () => ({ shareAsync: async (uri: string) => require('./phone').phone.shared.push(uri) }));
jest.mock('expo-image-picker', () => ({ requestCameraPermissionsAsync: async () => ({ granted: false }) }));
jest.mock('expo-image-manipulator', () => ({}));
jest.mock('expo-camera', () => ({ useCameraPermissions: () => [{ granted: false }] }));

jest.mock('expo-notifications', () => {
  const { phone } = require('./phone');
  const permission = async () => ({ status: phone.notificationPermission });
  return {
    AndroidImportance: {},
    setNotificationHandler() {},
    setNotificationChannelAsync: async () => null,
    getPermissionsAsync: permission,
    requestPermissionsAsync: permission,
    scheduleNotificationAsync: async ({ content }: { content: object }) => phone.notifications.push(content),
    getLastNotificationResponse: () => null,
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
  };
});

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual<object>('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(740),
    measureFirstChildLayout: box(740),
    measureItemLayout: box(64),
  };
});

// A real server answers when it likes, so updates outside `act` are expected here.
const logError = console.error;
console.error = (...details) => (String(details[0]).includes('not wrapped in act') ? undefined : logError(...details));
