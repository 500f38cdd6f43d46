import { inTransaction, withDb } from '../connection';
import { readState, writeState } from '../state';

const put = (db, key) => db.runAsync('INSERT INTO state VALUES (?, ?)', key, '1');

test('a transaction that fails stores nothing, and the one queued behind it still runs', async () => {
  const failing = inTransaction(async (db) => {
    await put(db, 'lost');
    throw new Error('disk full');
  });
  const next = inTransaction((db) => put(db, 'kept'));

  await expect(failing).rejects.toThrow('disk full');
  await next;
  expect([...(await readState()).keys()]).toEqual(['kept']);
});

test('foreign keys are enforced', async () => {
  expect(await withDb((db) => db.getFirstAsync('PRAGMA foreign_keys'))).toEqual({ foreign_keys: 1 });
});

test('state that could not be written goes out with the next write', async () => {
  await withDb((db) => db.execAsync('PRAGMA query_only = ON'));
  await expect(writeState('first', { radiusM: 5 })).rejects.toThrow('readonly');
  await withDb((db) => db.execAsync('PRAGMA query_only = OFF'));

  await writeState('second', 2);
  expect(Object.fromEntries(await readState())).toMatchObject({ first: { radiusM: 5 }, second: 2 });
});
