import type { Sql } from '../sql';
import { runStatements } from './statements';

export const workRecord = (tx: Sql) => runStatements(tx, []);
