import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { LIMITS } from '@/core/limits';
import { i18n } from '@/i18n';

const JPEG_QUALITY = 0.85;

function refusePicture(cause: unknown): never {
  throw new Error(i18n.t('photo.unreadable'), { cause });
}

/** Empty if the user backs out. The system's picker needs no permission. */
export async function pickFromGallery(): Promise<string[]> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: true });
  return assets?.map(({ uri }) => uri) ?? [];
}

/** A copy in the cache that any app can open (iOS gives HEIC) and that a small phone has room for. */
export async function toJpeg(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri);
  let image = await context.renderAsync().catch(refusePicture);
  try {
    const { width, height } = image;
    if (Math.max(width, height) > LIMITS.photoSidePx) {
      const large = image;
      image = await context
        .resize(width > height ? { width: LIMITS.photoSidePx } : { height: LIMITS.photoSidePx })
        .renderAsync();
      large.release();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY })).uri;
  } finally {
    image.release();
    context.release();
  }
}
