import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';

const MAX_SIDE = 1024;
const TARGET_BYTES = 120 * 1024;
const BEST_QUALITY = 0.7;
const LOWER_QUALITIES = [0.5, 0.3];

async function toJpeg(image: ImageRef, compress: number): Promise<Uint8Array> {
  const saved = new File((await image.saveAsync({ format: SaveFormat.JPEG, compress })).uri);
  return saved.bytes().finally(() => saved.delete());
}

/** A small JPEG of the picture. Encoding it anew also drops the place where it was taken. */
export async function shrinkPhoto(uri: string): Promise<Uint8Array> {
  const context = ImageManipulator.manipulate(uri);
  // The size comes from the decoded picture, because a picker can report 0 for it.
  let image = await context.renderAsync();
  try {
    const { width, height } = image;
    if (Math.max(width, height) > MAX_SIDE) {
      // Resizing keeps the ratio only when given one side.
      context.resize(width > height ? { width: MAX_SIDE } : { height: MAX_SIDE });
      const resized = await context.renderAsync();
      image.release();
      image = resized;
    }
    let jpeg = await toJpeg(image, BEST_QUALITY);
    for (const quality of LOWER_QUALITIES) {
      if (jpeg.length > TARGET_BYTES) jpeg = await toJpeg(image, quality);
    }
    return jpeg;
  } finally {
    image.release();
    context.release();
  }
}
