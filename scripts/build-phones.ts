import { exportApp } from './builds';
import { inRoot } from './run';

// Shows that both phone bundles resolve. Bytecode is left to a real phone build: its compiler lacks Linux on Arm.
exportApp(['ios', 'android'], inRoot('mobile', 'dist'), '--no-bytecode');
