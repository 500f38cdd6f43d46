import { randomUUID } from 'expo-crypto';
import { measureShape } from '@/core/geometry/shape';
import type { Shape } from '@/core/geometry/types';
import type { Field, NewField } from '@/core/records';
import type { Db } from './connection';

type FieldRow = Omit<Field, 'shape' | 'lengthM'> & { shape: string; lengthM: number | null };

function toField({ shape, lengthM, ...row }: FieldRow): Field {
  return { ...row, shape: JSON.parse(shape) as Shape, lengthM: lengthM ?? undefined };
}

function shapeColumns(shape: Shape): (string | number | null)[] {
  const { areaM2, perimeterM, lengthM = null } = measureShape(shape);
  return [JSON.stringify(shape), areaM2, perimeterM, lengthM];
}

/** Returns the new ids, in order. */
export async function insertFields(db: Db, fields: readonly NewField[]): Promise<string[]> {
  const now = new Date().toISOString();
  const ids: string[] = [];
  for (const { name, notes, source, shape, groupId = null, parentId = null } of fields) {
    const id = randomUUID();
    await db.runAsync(
      `INSERT INTO fields (id, name, notes, source, groupId, parentId, createdAt, updatedAt, shape, areaM2, perimeterM, lengthM)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [id, name, notes, source, groupId, parentId, now, now, ...shapeColumns(shape)],
    );
    ids.push(id);
  }
  return ids;
}

export async function updateFieldShape(db: Db, id: string, shape: Shape): Promise<void> {
  await db.runAsync(
    'UPDATE fields SET shape = ?, areaM2 = ?, perimeterM = ?, lengthM = ?, updatedAt = ? WHERE id = ?',
    [...shapeColumns(shape), new Date().toISOString(), id],
  );
}

export async function getField(db: Db, id: string): Promise<Field | null> {
  const row = await db.getFirstAsync<FieldRow>('SELECT * FROM fields WHERE id = ?', id);
  return row && toField(row);
}

export async function getAllFields(db: Db): Promise<Field[]> {
  return (await db.getAllAsync<FieldRow>('SELECT * FROM fields ORDER BY rowid')).map(toField);
}
