import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Delivery, FetchedFile } from './types';

/** The share sheet saves, prints and opens alike. */
export const deliverFile: (file: FetchedFile, how: Delivery) => Promise<void> = async ({ name, type, bytes }) => {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(bytes);
  await shareAsync(file.uri, { mimeType: type, dialogTitle: name });
};

export async function shareText(message: string): Promise<void> {
  await Share.share({ message });
}
