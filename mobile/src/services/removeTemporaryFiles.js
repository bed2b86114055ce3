import { Directory, Paths } from "expo-file-system";
import { Image } from "expo-image";

// Where Expo's libraries write their results, under the cache directory on both platforms.
const DIRECTORY_NAMES = [
  "Camera",
  "DocumentPicker",
  "ImageManipulator",
  "ImagePicker",
  "Print",
  "VideoThumbnails",
];

async function removeCacheDirectory(name) {
  const directory = new Directory(Paths.cache, name);
  if (directory.exists) directory.delete();
}

/**
 * Removes the originals of captures and picked files, and expo-image's copies of displayed ones. The
 * system would keep them until the disk is nearly full, also after a logout. Call it only at launch,
 * when no uri is in use. It never rejects.
 */
export function removeTemporaryFiles() {
  return Promise.allSettled([...DIRECTORY_NAMES.map(removeCacheDirectory), Image.clearDiskCache()]);
}
