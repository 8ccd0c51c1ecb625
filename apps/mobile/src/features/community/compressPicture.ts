import { MAX_PICTURE_BASE64_LENGTH, MAX_PICTURE_SIDE_PX } from '@group-savings/core';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const QUALITY = 0.85;
const SHRINK = 0.75;

/** A picture as base64 of at most 1 MB. WebP, since JPEG would turn a clear ground black. */
export async function compressPicture(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync();
  for (let side = MAX_PICTURE_SIDE_PX; ; side *= SHRINK) {
    const scale = side / Math.max(image.width, image.height);
    if (scale < 1) {
      context.resize({
        width: Math.ceil(image.width * scale),
        height: Math.ceil(image.height * scale),
      });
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
