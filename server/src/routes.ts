import type { FastifyInstance } from 'fastify';
import { accountRoutes } from './accounts/routes';
import { healthRoutes } from './health/routes';
import { projectRoutes } from './projects/routes';

/** Each runs in a scope of its own, where it may register plugins. */
export const routeModules: ((app: FastifyInstance) => void | Promise<void>)[] = [
  healthRoutes,
  accountRoutes,
  projectRoutes,
];
