import type { FastifyInstance } from 'fastify';
import { accountRoutes } from './accounts/routes';
import { changeRoutes } from './changes/routes';
import { correctionRoutes } from './corrections/routes';
import { decisionRoutes } from './decisions/routes';
import { erasureRoutes } from './erasure/routes';
import { healthRoutes } from './health/routes';
import { historyRoutes } from './history/routes';
import { overviewRoutes } from './overview/routes';
import { parcelRoutes } from './parcels/routes';
import { positionRoutes } from './positions/routes';
import { historyExportRoutes } from './history/export';
import { importRoutes } from './import/routes';
import { projectRoutes } from './projects/routes';
import { reportRoutes } from './reports/routes';
import { resultRoutes } from './results/routes';
import { roundRoutes } from './rounds/routes';
import { teamRoutes } from './team/routes';

/** Each runs in a scope of its own, where it may register plugins. */
export const routeModules: ((app: FastifyInstance) => void | Promise<void>)[] = [
  healthRoutes,
  accountRoutes,
  projectRoutes,
  parcelRoutes,
  changeRoutes,
  teamRoutes,
  positionRoutes,
  historyRoutes,
  importRoutes,
  historyExportRoutes,
  reportRoutes,
  resultRoutes,
  correctionRoutes,
  decisionRoutes,
  roundRoutes,
  overviewRoutes,
  erasureRoutes,
];
