import JSZip from 'jszip';
import { checkByteCount, FileError } from '../faults';
import { Cancelled, type Pacer } from '../pacer';
import { pump } from './pump';

/** What JSZip's entries have beyond their published types. */
interface Entry extends JSZip.JSZipObject {
  _data?: { uncompressedSize?: number };
  internalStream(type: 'uint8array'): JSZip.JSZipStreamHelper<Uint8Array>;
}

function declaredBytes(entry: Entry): number {
  // JSZip reads a size of 2 GB or more as negative.
  const size = entry._data?.uncompressedSize ?? 0;
  return size < 0 ? Infinity : size;
}

function refuse(error: unknown): never {
  throw error instanceof Cancelled ? error : new FileError('damagedZip');
}

/** Fails as soon as the entry outgrows the size that the archive declares for it. */
async function inflate(entry: Entry, pacer: Pacer): Promise<Uint8Array> {
  const bytes = new Uint8Array(declaredBytes(entry));
  let filled = 0;
  await pump(entry.internalStream('uint8array'), pacer, (chunk) => {
    bytes.set(chunk, filled);
    filled += chunk.length;
  }).catch(refuse);
  return bytes;
}

/** Every KML document of a KMZ: some apps keep the shapes in layers that doc.kml only links to. */
export async function unzipKml(bytes: Uint8Array, pacer: Pacer): Promise<Uint8Array[]> {
  const zip = await JSZip.loadAsync(bytes).catch(refuse);
  const entries = Object.values(zip.files) as Entry[];
  checkByteCount(entries.reduce((total, entry) => total + declaredBytes(entry), 0));

  // macOS adds a `._name` twin of each file that it zips.
  const layers = entries.filter(({ name }) => /\.kml$/i.test(name) && !/(^|\/)\._/.test(name));
  if (!layers.length) throw new FileError('noKml');
  const documents: Uint8Array[] = [];
  for (const layer of layers) documents.push(await inflate(layer, pacer));
  return documents;
}
