import { getDocumentAsync } from 'expo-document-picker';
import { checkByteCount } from '@/core/formats/faults';
import type { PickedFile } from './types';

export async function pickFile(): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  const { file } = asset;
  URL.revokeObjectURL(asset.uri);
  return {
    name: file.name,
    async read() {
      checkByteCount(file.size);
      return new Uint8Array(await file.arrayBuffer());
    },
  };
}
