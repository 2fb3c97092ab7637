import { setZone } from './zone';

// The zone belongs to the process, so a test file would start in whichever the last one left.
setZone('UTC');

// Jest asks for 100 frames, and a stack is taken for every React element and every `expect`.
Error.stackTraceLimit = 10;
