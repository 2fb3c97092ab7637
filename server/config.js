import * as z from 'zod';

export const DEFAULTS = {
	allowedOrigins: [],
	rateLimitPerHour: 60,
	trustedProxies: 0,
	modelCallsPerDay: 200,
};

const count = z.coerce.number().int().min(0);
const webAddress = z.url({ protocol: /^https?$/ });
const origins = z
	.string()
	.transform((list) => list.split(',').filter((address) => address.trim()))
	.pipe(z.array(webAddress.transform((address) => new URL(address).origin)));

const environmentSchema = z
	.object({
		PORT: count.max(65_535).default(4000),
		HOST: z.string().default('127.0.0.1'),
		ALLOWED_ORIGINS: origins.default(DEFAULTS.allowedOrigins),
		RATE_LIMIT_PER_HOUR: count.min(1).default(DEFAULTS.rateLimitPerHour),
		TRUSTED_PROXIES: count.default(DEFAULTS.trustedProxies),
		MODEL_BASE_URL: webAddress.optional(),
		MODEL_NAME: z.string().optional(),
		MODEL_API_KEY: z.string().optional(),
		MODEL_CALLS_PER_DAY: count.min(1).default(DEFAULTS.modelCallsPerDay),
		MODEL_TABLE_CHARS: count.optional(),
	})
	.refine(
		(env) => Boolean(env.MODEL_BASE_URL) === Boolean(env.MODEL_NAME),
		'Set both MODEL_BASE_URL and MODEL_NAME, or neither',
	);

/** The server's settings from environment variables. Throws, naming each one that is wrong. */
export function readConfig(environment) {
	const filledIn = Object.entries(environment).filter(([, value]) => value !== '');
	const { data: env, error } = environmentSchema.safeParse(Object.fromEntries(filledIn));
	if (error) throw new Error(z.prettifyError(error));
	return {
		port: env.PORT,
		host: env.HOST,
		allowedOrigins: env.ALLOWED_ORIGINS,
		rateLimitPerHour: env.RATE_LIMIT_PER_HOUR,
		trustedProxies: env.TRUSTED_PROXIES,
		modelCallsPerDay: env.MODEL_CALLS_PER_DAY,
		model: env.MODEL_BASE_URL && {
			baseUrl: env.MODEL_BASE_URL,
			name: env.MODEL_NAME,
			apiKey: env.MODEL_API_KEY,
			tableChars: env.MODEL_TABLE_CHARS,
		},
	};
}
