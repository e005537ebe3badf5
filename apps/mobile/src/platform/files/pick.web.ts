import { fileKinds, type FileKind, type PickedFile } from './types';

export const pickedFrom = (file: File): PickedFile => ({
  name: file.name,
  type: file.type,
  size: file.size,
  uri: URL.createObjectURL(file),
  read: async () => file,
});

export function chooseFile(kind: FileKind, capture = false): Promise<File | undefined> {
  const input = document.createElement('input');
  input.type = 'file';
  input.accept = fileKinds[kind].join(',');
  if (capture) input.capture = 'environment';
  return new Promise((resolve) => {
    input.onchange = input.oncancel = () => resolve(input.files?.[0]);
    input.click();
  });
}

export async function pickFile(kind: FileKind): Promise<PickedFile | undefined> {
  const file = await chooseFile(kind);
  return file && pickedFrom(file);
}
