type ConnectionListener = (state: { isConnected: boolean }) => void;

const listeners = new Set<ConnectionListener>();

/** The pretend phone, for a test to set and inspect. Its camera is always refused. */
export const phone = {
  files: new Map<string, Uint8Array>(),
  nextFile: undefined as { uri: string; name: string; type: string } | undefined,
  shared: [] as string[],
  notifications: [] as { title: string; body: string }[],
  notificationPermission: 'granted',

  /** What the file picker gives next. */
  willPick(name: string, type: string, bytes: Uint8Array) {
    phone.nextFile = { uri: `picked/${name}`, name, type };
    phone.files.set(phone.nextFile.uri, bytes);
  },

  setConnected(isConnected: boolean) {
    for (const listener of listeners) listener({ isConnected });
  },

  watchConnection(listener: ConnectionListener) {
    listeners.add(listener);
    listener({ isConnected: true });
    return () => listeners.delete(listener);
  },
};
