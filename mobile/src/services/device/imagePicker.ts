import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** An upright JPEG file whose longer side is at most `MAX_IMAGE_SIDE` pixels. */
export interface PickedImage {
  uri: string;
  width: number;
  height: number;
}

/** Both are empty when the picker is cancelled. */
export interface PickedImages {
  images: PickedImage[];
  unreadableCount: number;
}

export const MAX_IMAGE_SIDE = 2048;
const JPEG_QUALITY = 0.85;

async function convertToJpeg(sourceUri: string): Promise<PickedImage> {
  const context = ImageManipulator.manipulate(sourceUri);
  // Decoding applies the EXIF orientation, so these are the upright dimensions.
  let image = await context.renderAsync();
  if (Math.max(image.width, image.height) > MAX_IMAGE_SIDE) {
    const size =
      image.width > image.height ? { width: MAX_IMAGE_SIDE } : { height: MAX_IMAGE_SIDE };
    image.release();
    image = await context.resize(size).renderAsync();
  }
  const { uri, width, height } = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  });
  image.release();
  context.release();
  return { uri, width, height };
}

/** Opens the system photo picker, which needs no permission, for at most `limit` images. */
export async function pickImages(limit: number): Promise<PickedImages> {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: 'images',
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  });
  const picked: PickedImages = { images: [], unreadableCount: 0 };
  // One at a time: a decoded 50-megapixel photo takes 200 MB.
  for (const { uri } of (assets ?? []).slice(0, limit)) {
    try {
      picked.images.push(await convertToJpeg(uri));
    } catch {
      picked.unreadableCount += 1;
    }
  }
  return picked;
}
