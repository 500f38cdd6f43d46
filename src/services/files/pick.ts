import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { checkByteCount } from '@/core/formats/faults';
import type { PickedFile } from './types';

/** Null if the user backs out. It takes any file, since Android's type filters grey out valid KML and CSV. */
export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true })).assets?.[0];
  if (!asset) return null;
  return {
    name: asset.name,
    async read() {
      const copy = new File(asset.uri);
      try {
        checkByteCount(copy.size);
        return await copy.bytes();
      } finally {
        if (copy.exists) copy.delete();
      }
    },
  };
}
