import { createApp } from './app.js';
import { readConfig } from './config.js';
import { listen } from './listen.js';

/** Starts the server as the environment says, with the web app too if `webRoot` is given. */
export async function start(name, webRoot) {
	try {
		const config = readConfig(process.env);
		const { url } = await listen(createApp({ ...config, webRoot }), config);
		const model = config.model ? `language model: ${config.model.name}` : 'no language model';
		console.log(`${name} is running at ${url} (${model})`);
	} catch (error) {
		console.error(`${name} could not start.\n${error.message}`);
		process.exitCode = 1;
	}
}
