import { mkdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { readDatabaseId, StorageFailure, type Database } from './database';
import { GroupCommit } from './group-commit';
import { Sql } from './sql';
import { SqliteConnection } from './sqlite-connection';

export const sqliteFile = (dataDir: string) => join(dataDir, 'pestwork.sqlite');

export function openSqlite(dataDir: string): Database {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  const file = sqliteFile(dataDir);
  const writer = new SqliteConnection(file, [
    'journal_mode = WAL',
    'synchronous = FULL',
    // Only a ceiling, of about 100 MB: `GroupCommit` chooses its own moments.
    'wal_autocheckpoint = 25000',
    'foreign_keys = ON',
    'temp_store = MEMORY',
    'secure_delete = ON',
  ]);
  const reader = new SqliteConnection(file, ['query_only = ON']);

  // SQLite would go on writing to a file that has been deleted or replaced, and those writes would be lost.
  const { ino } = statSync(file);
  const checkFile = () => {
    if (statSync(file, { throwIfNoEntry: false })?.ino === ino) return;
    throw new StorageFailure(new Error(`${file} was removed or replaced`));
  };
  const commits = new GroupCommit(writer, checkFile);

  // Every commit empties another connection's page cache, so reads use the writer's unless it is mid-write.
  const read = new Sql('sqlite', ({ sql }, parameters) =>
    (writer.handle.inTransaction ? reader : writer).run(sql, parameters),
  );

  return {
    kind: 'sqlite',
    read,
    write: (work, options) => commits.write(work, options),
    async check() {
      checkFile();
      return readDatabaseId(read);
    },
    async close() {
      await commits.finish();
      reader.handle.close();
      writer.handle.close();
    },
  };
}
