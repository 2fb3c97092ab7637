// The health store as a browser sees it, and the contract for health.ios.js and health.android.js.

/**
 * Whether steps can be read. It never prompts.
 * - 'granted'
 * - 'denied': Android; refused, revoked or not asked for yet
 * - 'undisclosed': iOS, which never tells; a refusal reads as no steps
 * - 'needs-install': Android; Health Connect is missing or out of date
 * - 'unavailable': this phone cannot have a health store
 * - 'needs-phone': the web build
 */
export const getHealthAccess = async () => 'needs-phone';

/** Shows the system prompt where there is one, and resolves to the access that results. */
export const requestHealthAccess = () => getHealthAccess();

/** Opens the system screen that leads out of 'denied', 'undisclosed' or 'needs-install'. */
export async function openHealthSettings() {}

/**
 * Takes `fromDate` and `toDate`, both included, and resolves to `[{date, count}]` for the local days
 * that have steps, or to 'denied'. It never prompts, rejects when the store fails, and has no time
 * limit of its own.
 */
export const getDailySteps = async () => [];

/** False where import can be ruled out without asking the health store anything. */
export const HAS_HEALTH_STORE = false;
