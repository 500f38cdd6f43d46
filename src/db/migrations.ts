/** Entry n takes the database from version n to n + 1. A released entry is never changed: add another. */
export const MIGRATIONS: readonly string[] = [
  `
  CREATE TABLE state (key TEXT PRIMARY KEY, value TEXT NOT NULL);

  CREATE TABLE groups (id TEXT PRIMARY KEY, name TEXT NOT NULL, colour TEXT NOT NULL);

  CREATE TABLE fields (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    notes TEXT NOT NULL,
    groupId TEXT REFERENCES groups ON DELETE SET NULL,
    parentId TEXT REFERENCES fields ON DELETE CASCADE,
    source TEXT NOT NULL,
    areaM2 REAL NOT NULL,
    perimeterM REAL NOT NULL,
    lengthM REAL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    shape TEXT NOT NULL
  );
  CREATE INDEX fields_by_parent ON fields (parentId);
  `,
];
