import { errorCodes, isErrorWithCode, keepLocalCopy, pick } from '@react-native-documents/picker';
import { File } from 'expo-file-system';
import { fileKinds, type FileKind, type PickedFile } from './types';

export async function fileAt(uri: string, name: string, type: string): Promise<PickedFile> {
  const file = new File(uri);
  return { uri, name, type, size: file.size, read: () => file.bytes() };
}

/** Gives `undefined` when the user backs out. */
export async function pickFile(kind: FileKind): Promise<PickedFile | undefined> {
  try {
    const [picked] = await pick({ type: fileKinds[kind] });
    const fileName = picked.name ?? 'file';
    // A provider's address, such as Drive's, may not be readable twice.
    const [copy] = await keepLocalCopy({ files: [{ uri: picked.uri, fileName }], destination: 'cachesDirectory' });
    if (copy.status !== 'success') throw new Error(copy.copyError);
    return await fileAt(copy.localUri, fileName, picked.type ?? 'application/octet-stream');
  } catch (error) {
    if (isErrorWithCode(error) && error.code === errorCodes.OPERATION_CANCELED) return undefined;
    throw error;
  }
}
