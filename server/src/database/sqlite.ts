import { chmodSync, existsSync, mkdirSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { readDatabaseId, StorageFailure, type Database } from './database';
import { GroupCommit } from './group-commit';
import { Sql } from './sql';
import { SqliteConnection } from './sqlite-connection';

export const sqliteFile = (dataDir: string) => join(dataDir, 'pestwork.sqlite');

const DATABASE_FILE = /^(pestwork|replaced-.*)\.sqlite(-wal|-shm)?$/;

/** Also in a folder that others may read. SQLite gives its log files the mode of the database. */
function keepPrivate(dataDir: string) {
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  // Closing any handle on a file would drop the locks that this process holds on it.
  if (!existsSync(sqliteFile(dataDir))) writeFileSync(sqliteFile(dataDir), '', { flag: 'a', mode: 0o600 });
  for (const name of readdirSync(dataDir).filter((each) => DATABASE_FILE.test(each))) {
    const file = join(dataDir, name);
    if (statSync(file, { throwIfNoEntry: false })?.uid === process.getuid?.()) chmodSync(file, 0o600);
  }
}

export function openSqlite(dataDir: string): Database {
  keepPrivate(dataDir);
  const file = sqliteFile(dataDir);
  const writer = new SqliteConnection(file, [
    'journal_mode = WAL',
    'synchronous = FULL',
    // Only a ceiling, of about 100 MB: `Checkpoints` chooses its own moments.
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
  const read = new Sql('sqlite', (sql, parameters) =>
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
    countFailedWrites: () => commits.failedWrites,
    async close() {
      await commits.finish();
      reader.handle.close();
      writer.handle.close();
    },
  };
}
