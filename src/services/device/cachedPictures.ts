import { Directory, Paths } from 'expo-file-system';

/** Where expo-camera, expo-image-picker and expo-image-manipulator write. */
const FOLDERS = ['Camera', 'ImagePicker', 'ImageManipulator'];

/** Removes the pictures that were taken or picked and never saved. */
export function deleteCachedPictures(): void {
  for (const name of FOLDERS) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
}
