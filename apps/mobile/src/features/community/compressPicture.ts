import { MAX_PICTURE_BASE64_LENGTH, storedPictureSize } from '@group-savings/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const QUALITY = 0.85;
const SHRINK = 0.75;

/** A picture as base64 of at most 1 MB. WebP, since JPEG would turn a clear ground black. */
export async function compressPicture(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  for (let scale = 1; ; scale = SHRINK) {
    const size = storedPictureSize(image, scale);
    if (size.width * size.height < image.width * image.height) {
      context.resize(size);
      image.release();
      image = await context.renderAsync();
    }
    const { base64 = '' } = await image.saveAsync({
      base64: true,
      compress: QUALITY,
      format: SaveFormat.WEBP,
    });
    if (base64.length <= MAX_PICTURE_BASE64_LENGTH) return base64;
  }
}
