import { randomBytes } from "node:crypto";
import sharp from "sharp";

const PHOTO_SIZE = { width: 640, height: 480 };

/** A JPEG of a random colour, so that two photos differ. */
export function createPhotoBytes(size = PHOTO_SIZE) {
  const [r, g, b] = randomBytes(3);
  return sharp({ create: { ...size, channels: 3, background: { r, g, b } } })
    .jpeg()
    .toBuffer();
}

/** expo-image-manipulator on sharp. Like the native module, it decodes an image upright. */
function createImageManipulatorLibrary({ createCacheFile, readUri }) {
  function manipulate(uri) {
    let size = {};
    return {
      resize(newSize) {
        size = newSize;
      },
      async renderAsync() {
        const { data, info } = await sharp(readUri(uri))
          .autoOrient()
          .resize(size)
          .jpeg()
          .toBuffer({ resolveWithObject: true });
        const { width, height } = info;
        return {
          width,
          height,
          saveAsync: async () => ({ uri: createCacheFile("image.jpg", data), width, height }),
          release() {},
        };
      },
      release() {},
    };
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: "jpeg" } };
}

/** What the test device's camera records and its media libraries do, on the cache directory. */
export function createTestMedia(fileControls) {
  const createPhoto = async () =>
    fileControls.createCacheFile("photo.jpg", await createPhotoBytes());

  return {
    imageManipulatorLibrary: createImageManipulatorLibrary(fileControls),
    createPhoto,
    async recordVideo(stopped) {
      await stopped;
      return fileControls.createCacheFile("video.mp4", randomBytes(4096));
    },
    createPoster: async () => ({
      uri: await createPhoto(),
      width_px: PHOTO_SIZE.width,
      height_px: PHOTO_SIZE.height,
    }),
  };
}
