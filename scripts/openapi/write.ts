import { writeFileSync } from 'node:fs';
import { documentPath, openApiDocument } from './document';

writeFileSync(documentPath, openApiDocument());
console.log(`Wrote ${documentPath}`);
