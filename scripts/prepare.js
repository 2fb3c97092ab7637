// npm runs `prepare` after every install in a checkout, but only a package needs the web build.
// It is making one under `npm pack`, and when it installs this project from a git address.
import { execSync } from 'node:child_process';

if (['pack', 'publish'].includes(process.env.npm_command) || process.env._PACOTE_NO_PREPARE_) {
	// `npm pack` prints the tarball's name on standard output, which scripts read.
	execSync('npm run build:web', { stdio: ['ignore', process.stderr, process.stderr] });
}
