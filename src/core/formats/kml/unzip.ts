import JSZip from 'jszip';
import { checkByteCount, FileError } from '../faults';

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

/** Stops as soon as the entry outgrows the size that the archive declares for it. */
function inflate(entry: Entry): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const bytes = new Uint8Array(declaredBytes(entry));
    let filled = 0;
    const stream = entry.internalStream('uint8array');
    stream
      .on('data', (chunk) => {
        filled += chunk.length;
        if (filled <= bytes.length) return bytes.set(chunk, filled - chunk.length);
        stream.pause();
        reject(new FileError('damagedZip'));
      })
      .on('error', () => reject(new FileError('damagedZip')))
      .on('end', () => resolve(bytes))
      .resume();
  });
}

/** Every KML document of a KMZ: some apps keep the shapes in layers that doc.kml only links to. */
export async function unzipKml(bytes: Uint8Array): Promise<Uint8Array[]> {
  const zip = await JSZip.loadAsync(bytes).catch(() => {
    throw new FileError('damagedZip');
  });
  const entries = Object.values(zip.files) as Entry[];
  checkByteCount(entries.reduce((total, entry) => total + declaredBytes(entry), 0));

  // macOS adds a `._name` twin of each file that it zips.
  const layers = entries.filter(({ name }) => /\.kml$/i.test(name) && !/(^|\/)\._/.test(name));
  if (!layers.length) throw new FileError('noKml');
  const documents: Uint8Array[] = [];
  for (const layer of layers) documents.push(await inflate(layer));
  return documents;
}
