import { createApp } from './app.js';
import { readConfig } from './config.js';
import { listen } from './listen.js';

try {
	const config = readConfig(process.env);
	const { url } = await listen(createApp(config), config);
	const wording = config.model ? `worded by ${config.model.name}` : 'no language model';
	console.log(`Analysis server listening on ${url} (${wording})`);
} catch (error) {
	console.error(`The analysis server could not start.\n${error.message}`);
	process.exitCode = 1;
}
