// Bundles the app for both phones and compiles each bundle with Hermes, which refuses syntax that
// Node and browsers accept.
import { exportApp } from './exportApp.js';

// The hermes-compiler package has binaries for macOS, Windows and x86-64 Linux.
const hasCompiler = process.platform !== 'linux' || process.arch === 'x64';
if (!hasCompiler)
	console.warn(`Hermes has no compiler for Linux on ${process.arch}: bundling only.`);

exportApp([
	...['--platform', 'ios', '--platform', 'android', '--output-dir', '.build/phone'],
	...(hasCompiler ? [] : ['--no-bytecode']),
]);
