import { HECTARE, path, polygon } from '@/core/geometry/__tests__/plots';
import { inTransaction, withDb } from '../connection';
import { countBelongings, getField, getParts, insertFields } from '../fields';
import { ensureGroup } from '../groups';
import { replaceParts, replaceShape } from '../parts';

const HALVES = [
  { name: 'West', shape: polygon(path('0,0 50,0 50,100 0,100')) },
  { name: 'East', shape: polygon(path('50,0 100,0 100,100 50,100')) },
];

/** A hectare in two parts, the first of them split again, with one of each record on a part of that part. */
function splitTwice() {
  return inTransaction(async (db) => {
    const groupId = await ensureGroup(db, 'Home farm');
    const [id] = await insertFields(db, [
      { name: 'Paddy', notes: '', source: 'walk', shape: polygon(HECTARE), groupId },
    ]);
    const field = (await getField(db, id))!;
    await replaceParts(db, field, HALVES);
    const [west] = await getParts(db, id);
    await replaceParts(db, west, HALVES);
    const [{ id: small }] = await getParts(db, west.id);
    for (const row of [
      `photos VALUES (?1, ?1, 'a.jpg', NULL, NULL, NULL, '2024-06-01', 0)`,
      `points VALUES (?1, ?1, 'Well', 23, 72, NULL, '2024-06-01')`,
      `activities VALUES (?1, ?1, 'cost', '2024-06-01', 50000, NULL, NULL, '')`,
      `reminders VALUES (?1, ?1, 'other', '2024-06-01', '2024-06-01', 'none', '', 0)`,
    ]) {
      await db.runAsync(`INSERT INTO ${row}`, small);
    }
    return field;
  });
}

const RECORDS = { photos: 1, points: 1, activities: 1, reminders: 1 };

it('stores parts under their field, in its group, with their own areas', async () => {
  const { id, groupId } = await splitTwice();
  const part = { parentId: id, groupId, source: 'walk', areaM2: expect.closeTo(5000, 0) };
  expect(await withDb((db) => getParts(db, id))).toMatchObject(HALVES.map(({ name }) => ({ ...part, name })));
});

it('keeps the records of parts that a new split replaces', async () => {
  const field = await splitTwice();
  await inTransaction((db) => replaceParts(db, field, HALVES));
  expect(await withDb((db) => countBelongings(db, field.id))).toEqual({ ...RECORDS, parts: 2 });
});

it('removes the parts of a field whose shape changes, and keeps their records', async () => {
  const { id } = await splitTwice();
  await inTransaction((db) => replaceShape(db, id, HALVES[0].shape));
  expect(await withDb((db) => countBelongings(db, id))).toEqual({ ...RECORDS, parts: 0 });
  expect((await withDb((db) => getField(db, id)))?.areaM2).toBeCloseTo(5000, 0);
});
