import { Pacer, type Watcher } from '@/core/formats/pacer';
import type { FileField } from '@/core/formats/types';
import type { Db } from './connection';
import { insertFields } from './fields';

const BATCH = 50;

/** Run it in a transaction: it rejects once `watcher` is cancelled, so that nothing is stored. */
export async function insertImported(db: Db, fields: readonly FileField[], watcher: Watcher): Promise<string[]> {
  const pacer = new Pacer(watcher);
  const ids: string[] = [];
  for (let start = 0; start < fields.length; start += BATCH) {
    const batch = fields.slice(start, start + BATCH).map((field) => ({ ...field, source: 'import' as const }));
    ids.push(...(await insertFields(db, batch)));
    if (pacer.due || ids.length === fields.length) await pacer.rest(ids.length / fields.length);
  }
  return ids;
}

export async function countFields(db: Db): Promise<number> {
  return (await db.getFirstAsync<{ count: number }>('SELECT COUNT(*) AS count FROM fields'))?.count ?? 0;
}
