/** Both databases store and compare 0 and 1 alike, and SQLite binds no booleans. */
export type Flag = 0 | 1;
