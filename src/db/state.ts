import { inTransaction, withDb } from './connection';

/** Settings, the map's position and measurements in progress, as JSON by key. */
export async function readState(): Promise<Map<string, unknown>> {
  const rows = await withDb((db) => db.getAllAsync<{ key: string; value: string }>('SELECT key, value FROM state'));
  return new Map(rows.map(({ key, value }) => [key, JSON.parse(value)]));
}

const unsaved = new Map<string, unknown>();

/** Stores `value`, or removes the key for undefined. Calls made together are stored in one transaction. */
export async function writeState(key: string, value: unknown): Promise<void> {
  unsaved.set(key, value);
  let batch: [string, unknown][] = [];
  await inTransaction(async (db) => {
    batch = [...unsaved];
    for (const [name, latest] of batch) {
      if (latest === undefined) await db.runAsync('DELETE FROM state WHERE key = ?', name);
      else await db.runAsync('INSERT OR REPLACE INTO state VALUES (?, ?)', name, JSON.stringify(latest));
    }
  });
  // Only now: what a failed write held goes out again with the next one.
  for (const [name, saved] of batch) if (unsaved.get(name) === saved) unsaved.delete(name);
}
