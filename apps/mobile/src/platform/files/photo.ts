import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { PHOTO, shrunk } from './photoSize';
import { fileAt, pickFile } from './pick';
import type { FileKind, PickedFile } from './types';

/** A photo that fits an upload. Without access to the camera, it offers a file of the `fallback` kind. */
export async function pickPhoto(
  source: 'camera' | 'gallery',
  fallback: FileKind = 'image',
): Promise<PickedFile | undefined> {
  if (source === 'camera' && !(await ImagePicker.requestCameraPermissionsAsync()).granted) return pickFile(fallback);
  const launch = source === 'camera' ? ImagePicker.launchCameraAsync : ImagePicker.launchImageLibraryAsync;
  const photo = (await launch({ mediaTypes: 'images' })).assets?.[0];
  if (!photo) return undefined;
  const image = await ImageManipulator.manipulate(photo.uri)
    .resize({ width: shrunk(photo).width })
    .renderAsync();
  const { uri } = await image.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO.quality });
  return fileAt(uri, PHOTO.name, PHOTO.type);
}
