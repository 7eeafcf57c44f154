import { buildWeb } from '../../scripts/builds';

export default async function buildWebForWorkers() {
  process.env.WEB_DIR = await buildWeb();
}
