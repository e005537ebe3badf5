import { Platform } from 'react-native';
import { create } from 'zustand';
import { deviceShelf } from '../storage/shelves';

const fixedAddress = Platform.OS === 'web' ? window.location.origin : process.env.EXPO_PUBLIC_SERVER_URL;

/** The origin of a typed address. Only a development build or a browser may speak without TLS. */
export function parseServerAddress(typed: string): string | undefined {
  const [, scheme = 'https', host] =
    /^(?:(https?):\/\/)?([a-z\d.-]+(?::\d+)?|\[[a-f\d:]+\](?::\d+)?)(?:\/.*)?$/.exec(typed.trim().toLowerCase()) ?? [];
  const allowed = scheme === 'https' || __DEV__ || Platform.OS === 'web';
  return host && allowed ? `${scheme}://${host}` : undefined;
}

const builtIn = fixedAddress ? parseServerAddress(fixedAddress) : undefined;
export const canChooseServer = !builtIn;

export const useServer = create<{ address: string | null }>(() => ({
  address: builtIn ?? deviceShelf.getItem('server'),
}));

export const serverAddress = () => useServer.getState().address ?? '';

export function setServerAddress(address: string | null) {
  if (address) deviceShelf.setItem('server', address);
  else deviceShelf.removeItem('server');
  useServer.setState({ address });
}
