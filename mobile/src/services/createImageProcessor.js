import { AppError } from "@threadmark/domain";

/** The `imageProcessor` service, over expo-image-manipulator. */
export function createImageProcessor({ ImageManipulator, SaveFormat }) {
  async function renderJpeg(uri, { maxSide, quality }) {
    const context = ImageManipulator.manipulate(uri);
    // Each holds a native bitmap, which the garbage collector is slow to free.
    const nativeObjects = [context];
    try {
      // Decoding applies the EXIF orientation, so only the decoded size tells the longer side.
      let image = await context.renderAsync();
      nativeObjects.push(image);
      if (Math.max(image.width, image.height) > maxSide) {
        context.resize(image.width >= image.height ? { width: maxSide } : { height: maxSide });
        image = await context.renderAsync();
        nativeObjects.push(image);
      }
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    } finally {
      nativeObjects.forEach((nativeObject) => nativeObject.release());
    }
  }

  return {
    /** An upright JPEG in the cache directory, at most `maxSide` pixels a side. Never enlarges. */
    async resizeImage(uri, options) {
      try {
        const image = await renderJpeg(uri, options);
        return { uri: image.uri, width_px: image.width, height_px: image.height };
      } catch (error) {
        throw new AppError("image_unreadable", `Cannot resize image "${uri}": ${error.message}`);
      }
    },
  };
}
