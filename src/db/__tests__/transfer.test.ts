import { readFile } from '@/core/formats/readFile';
import { FILE_FORMATS, type FileField, type FileFormat } from '@/core/formats/types';
import { writeFile } from '@/core/formats/writeFile';
import { HECTARE, path, polygon } from '@/core/geometry/__tests__/plots';
import { inTransaction, withDb } from '../connection';
import { sumAreasBetween } from '../fieldLists';
import { getAllFields } from '../fields';
import { deleteAllRows } from '../rows';
import { insertImported } from '../transfer';

const strip = (from: number, to: number) => polygon(path(`${from},0 ${to},0 ${to},100 ${from},100`));
const FAMILY: FileField[] = [
  { id: 'a', parentId: null, name: 'Paddy', notes: '', shape: polygon(HECTARE) },
  { id: 'b', parentId: 'a', name: 'West', notes: '', shape: strip(0, 50) },
  { id: 'c', parentId: 'a', name: 'East', notes: '', shape: strip(50, 100) },
  { id: 'd', parentId: 'b', name: 'Nursery', notes: '', shape: strip(0, 10) },
];

/** Each stored field's name, with that of the field that it is a part of. */
async function importBytes(bytes: Uint8Array) {
  const { fields } = await readFile(bytes, 'plots');
  await inTransaction((db) => insertImported(db, fields, {}));
  const stored = await withDb(getAllFields);
  return Object.fromEntries(stored.map(({ name, parentId }) => [name, stored.find(({ id }) => id === parentId)?.name]));
}
const roundTrip = async (fields: FileField[], format: FileFormat) => importBytes(await writeFile(fields, format));

beforeEach(() => withDb(deleteAllRows));

describe.each(FILE_FORMATS)('a split field in %s', (format) => {
  test.each([
    ['as written', FAMILY],
    ['with its parts first', [...FAMILY].reverse()],
  ])('comes back with its parts and counts once, %s', async (_, fields) => {
    expect(await roundTrip(fields, format)).toEqual({ West: 'Paddy', East: 'Paddy', Nursery: 'West' });
    expect(await withDb((db) => sumAreasBetween(db, ['2000', '3000']))).toEqual([expect.closeTo(10_000, 0)]);
  });

  test('a part that is exported alone is a field of its own', async () => {
    expect(await roundTrip([FAMILY[1]], format)).toStrictEqual({ West: undefined });
  });
});

test('links that go round in a ring, or lead nowhere, leave whole fields', async () => {
  const row = (name: string, size: number, links: string) =>
    `${name},"POLYGON((0 0,${size} 0,0 ${size},0 0))",${links}\n`;
  const csv = `name,wkt,split_id,part_of\n${row('A', 0.002, 'a,b')}${row('B', 0.001, 'b,a')}${row('C', 0.001, 'c,c')}${row('D', 0.001, ',x')}`;
  expect(await importBytes(new TextEncoder().encode(csv))).toStrictEqual({
    A: undefined,
    B: 'A',
    C: undefined,
    D: undefined,
  });
});
