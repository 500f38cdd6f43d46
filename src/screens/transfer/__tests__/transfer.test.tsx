import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import JSZip from 'jszip';
import { Platform } from 'react-native';
import { renderInApp } from '@jest-support/render';
import { LIMITS } from '@/core/limits';
import { withDb } from '@/db/connection';
import * as fieldsDb from '@/db/fields';
import { insertPhoto } from '@/db/photos';
import { countFields } from '@/db/transfer';
import { queryClient } from '@/hooks/queries';
import { useNotice } from '@/store/notice';
import { resetStores } from '@/store/stored';
import { ExportScreen } from '../ExportScreen';
import { ImportScreen } from '../ImportScreen';

const mockDisk = new Map<string, Uint8Array>();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    within = () => [...mockDisk.keys()].filter((uri) => `${uri}/`.startsWith(`${this.uri}/`));
    get exists() {
      return this.within().length > 0;
    }
    get size() {
      return mockDisk.get(this.uri)!.length;
    }
    create() {}
    delete = () => this.within().forEach((uri) => mockDisk.delete(uri));
    bytes = async () => mockDisk.get(this.uri);
    write = (bytes: Uint8Array) => void mockDisk.set(this.uri, bytes);
    async move(to: Entry) {
      to.write(mockDisk.get(this.uri)!);
      this.delete();
    }
  }
  return { File: Entry, Directory: Entry, Paths: { cache: 'cache', document: 'documents' } };
});

const CIRCLE = { type: 'circle', centre: { lat: 20, lon: 74 }, radiusM: 100 } as const;
const csvOf = (count: number) =>
  `name,lat,lon\n${Array.from({ length: count }, (_, i) => `P${i},20,74\nP${i},20,74.001\nP${i},20.001,74\n`).join('')}`;
const storedCount = () => withDb(countFields);

function pick(content: string | Uint8Array) {
  mockDisk.set('cache/picked', typeof content === 'string' ? new TextEncoder().encode(content) : content);
  jest.mocked(getDocumentAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'cache/picked', name: 'plots.csv', lastModified: 0 }],
  });
  renderInApp(<ImportScreen navigation={{}} />);
  fireEvent.press(screen.getByTestId('import-choose'));
}

/** Lets the first batch of fields be written, and then runs `interrupt` before the second. */
function onSecondBatch(interrupt: () => void) {
  const { insertFields } = fieldsDb;
  jest
    .spyOn(fieldsDb, 'insertFields')
    .mockImplementationOnce(insertFields)
    .mockImplementationOnce((db, fields) => (interrupt(), insertFields(db, fields)));
}

beforeEach(async () => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  mockDisk.clear();
  queryClient.clear();
  await withDb((db) => db.execAsync('DELETE FROM fields'));
});

describe('Import', () => {
  test("stores the good fields, names the bad one, and removes the picker's copy", async () => {
    pick(`${csvOf(2)}Bad,n/a,74\n`);
    await screen.findByText('Fields imported: 2');
    expect(screen.getByTestId('import-skipped')).toHaveTextContent('Row 8 · Bad“n/a” is not a coordinate.');
    expect(await withDb(fieldsDb.getAllFields)).toMatchObject([{ source: 'import' }, { name: 'P1' }]);
    expect(mockDisk.size).toBe(0);
  });

  test('refuses a file past the limit, and names the limit', async () => {
    pick(new Uint8Array(LIMITS.maxImportBytes + 1));
    await screen.findByText('Could not read file');
    expect(screen.getByText('The file holds more than 50 MB.')).toBeTruthy();
  });

  test('stores nothing when saving fails part way', async () => {
    onSecondBatch(() => {
      throw new Error('disk is full');
    });
    pick(csvOf(120));
    await screen.findByText('disk is full');
    expect(await storedCount()).toBe(0);
  });

  test.each([
    ['cancelled', () => fireEvent.press(screen.getByTestId('import-cancel'))],
    ['left', () => screen.unmount()],
  ])('stores nothing when it is %s part way', async (_, interrupt) => {
    const interrupted = jest.fn(interrupt);
    onSecondBatch(interrupted);
    pick(csvOf(120));
    await waitFor(() => expect(interrupted).toHaveBeenCalled());
    expect(await act(storedCount)).toBe(0);
  });
});

describe('Export', () => {
  async function exportAs(format: string) {
    const fieldId = await withDb(async (db) => {
      const names = ['../Pivot', 'Other'];
      const ids = await fieldsDb.insertFields(
        db,
        names.map((name) => ({ name, notes: '', shape: CIRCLE, source: 'tap' })),
      );
      for (const [index, id] of ids.entries()) {
        mockDisk.set(`documents/photos/${index}.jpg`, Uint8Array.of(index));
        await insertPhoto(db, id, `${index}.jpg`, { uri: '' });
      }
      return ids[0];
    });
    renderInApp(<ExportScreen route={{ params: { fieldId } }} />);
    fireEvent.press(await screen.findByTestId(`export-${format}`));
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  }

  test("shares a KMZ with that field's photos only, and deletes it with all data", async () => {
    await exportAs('kmz');
    const uri = 'cache/exports/Pivot.kmz';
    expect(shareAsync).toHaveBeenCalledWith(
      uri,
      expect.objectContaining({ mimeType: 'application/vnd.google-earth.kmz' }),
    );
    const zip = await JSZip.loadAsync(mockDisk.get(uri)!);
    expect(Object.keys(zip.files)).toEqual(['doc.kml', 'files/1-1.jpg']);
    expect([...(await zip.files['files/1-1.jpg'].async('uint8array'))]).toEqual([0]);
    act(resetStores);
    expect(mockDisk.has(uri)).toBe(false);
  });

  test("prints A4, and shares the PDF under the field's name", async () => {
    mockDisk.set('cache/Print/1.pdf', Uint8Array.of(37));
    jest.mocked(printToFileAsync).mockResolvedValue({ uri: 'cache/Print/1.pdf', numberOfPages: 1 });
    await exportAs('pdf');
    const [options] = jest.mocked(printToFileAsync).mock.calls[0];
    expect(options).toMatchObject({ width: 595, height: 842, html: expect.stringContaining('π × 100² =') });
    expect(options?.margins?.left).toBe(Platform.OS === 'ios' ? 40 : undefined);
    expect(shareAsync).toHaveBeenCalledWith(
      'cache/exports/Pivot.pdf',
      expect.objectContaining({ UTI: 'com.adobe.pdf' }),
    );
    expect(mockDisk.has('cache/Print/1.pdf')).toBe(false);
  });

  test('shows the cause when sharing fails', async () => {
    jest.mocked(shareAsync).mockRejectedValueOnce(new Error('no app'));
    await exportAs('csv');
    await waitFor(() => expect(useNotice.getState().notice?.text).toBe('That did not work: no app'));
  });
});
