import { execFileSync } from 'node:child_process';

/** Makes each phone's stylesheet once for a whole Jest run, since Tailwind takes seconds. */
export default function compileStyles() {
	for (const platform of ['ios', 'android']) {
		const options = ['--input', 'global.css', '--output', `.build/styles/${platform}.css`];
		execFileSync(process.execPath, ['node_modules/tailwindcss/lib/cli.js', ...options], {
			env: { ...process.env, NATIVEWIND_OS: platform },
			stdio: 'pipe',
		});
	}
}
