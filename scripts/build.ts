import { buildServer, buildWeb } from './builds';

await buildServer();
await buildWeb();
