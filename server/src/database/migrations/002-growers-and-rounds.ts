import type { Sql } from '../sql';
import { runStatements } from './statements';

export const growersAndRounds = (tx: Sql) => runStatements(tx, []);
