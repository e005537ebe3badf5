import { PHOTO, shrunk } from './photoSize';
import { chooseFile, pickedFrom } from './pick.web';
import type { PickedFile } from './types';

/** A phone's browser opens its camera. Any other offers files. */
export async function pickPhoto(source: 'camera' | 'gallery'): Promise<PickedFile | undefined> {
  const file = await chooseFile('image', source === 'camera');
  if (!file) return undefined;
  const image = await createImageBitmap(file).catch(() => undefined);
  // What is not a picture goes as it is, for the server to refuse in its own words.
  if (!image) return pickedFrom(file);
  const { width, height } = shrunk(image);
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(image, 0, 0, width, height);
  const jpeg = await canvas.convertToBlob({ type: PHOTO.type, quality: PHOTO.quality });
  return pickedFrom(new File([jpeg], PHOTO.name, { type: PHOTO.type }));
}
