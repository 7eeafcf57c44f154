import { installChromiumIfMissing } from './chromium';
import { inRoot, runPackage } from './run';

const databases = process.env.TEST_DATABASE_URL
  ? 'SQLite and PostgreSQL'
  : 'SQLite alone (set TEST_DATABASE_URL to test PostgreSQL too)';

console.log(`Rules, server and sync, on ${databases}`);
runPackage('vitest', 'vitest.mjs', ['run']);

console.log('The app, on the iOS and Android presets');
runPackage('jest', 'bin/jest.js', [], { cwd: inRoot('mobile') });

console.log('The app in Chromium, against the real server');
installChromiumIfMissing();
runPackage('playwright', 'cli.js', ['test']);

console.log(`All tests passed, on ${databases}.`);
