#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { start } from '../server/start.js';

await start('Symptom Trigger Log', fileURLToPath(new URL('../dist', import.meta.url)));
