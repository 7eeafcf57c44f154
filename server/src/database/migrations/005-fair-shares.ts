import type { Sql } from '../sql';
import { runStatements } from './statements';

export const fairShares = (tx: Sql) => runStatements(tx, []);
