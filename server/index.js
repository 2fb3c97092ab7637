import { start } from './start.js';

await start('The analysis server');
