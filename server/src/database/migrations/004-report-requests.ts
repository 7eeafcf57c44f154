import type { Sql } from '../sql';
import { runStatements } from './statements';

export const reportRequests = (tx: Sql) => runStatements(tx, []);
