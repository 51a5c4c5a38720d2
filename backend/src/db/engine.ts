import type { Db } from './tables';

/** Hears of a write to a site or, with no id, that any site may have changed. */
export type ChangeListener = (siteId?: string) => void;

export interface SchemaWording {
  /** The column type for text that sorts byte by byte. */
  text: string;
  /** Follows a table whose rows are little more than their key, so that they are stored only once. */
  inKeyOrder: string;
  /** Ends an index with a column of long text, which only SQLite's indexes can hold. */
  andLongText(column: string): string;
}

/** All that differs between SQLite and PostgreSQL. Every other query is the same on both. */
export interface Engine {
  name: 'sqlite' | 'postgres';
  db: Db;
  wording: SchemaWording;
  /** Statements that open a transaction which no other migrating process can share. */
  beginMigration: string[];
  tellOtherProcesses(siteId: string): Promise<void>;
  /** Returns the function that stops it. */
  watchOtherProcesses(listener: ChangeListener): () => Promise<void>;
}
