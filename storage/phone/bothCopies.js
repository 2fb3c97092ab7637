// Keeps the diary's two copies in step. A write goes to the second copy and then to the main one,
// and raises a count in both. One rule then settles every difference: a second copy that is behind
// is started afresh; otherwise its sound rows are right, and for any other key the main copy is.
// Until the copies have been compared in full, each read compares the keys that it asks for.
// Calls must not overlap, which store.js sees to.
import { unique } from '@/lib/collections';
import { inSlices } from '@/lib/slices';
import * as main from './mainCopy';
import * as second from './secondCopy';

const WRITE_COUNT = 'writeCount';
// In the second copy alone: the count at the last erase, and the count from which it had every key.
const LAST_ERASE = 'lastErase';
const WHOLE_SINCE = 'wholeSince';
const COUNTS = [WRITE_COUNT, LAST_ERASE, WHOLE_SINCE];
const KEYS_PER_WRITE = 64;

const isDiaryKey = (key) => !COUNTS.includes(key);
const countIn = (text) => Number(text) || 0;
const readMainCount = () => countIn(main.read([WRITE_COUNT])[0]);

// `{ count, isMainBehind, isSecondWhole, isStructureSound, areAlike, keys }`, or null until it is
// read. Any fault drops it, so nothing that it remembers outlives one.
let standing = null;
let repairs = { recoveredKeys: new Set(), isSecondCopyMended: false };

// These were removed before the second copy was made, so it has no row to say so.
async function removeKeysOnlyInMain() {
	const known = new Set(await second.listKeys());
	const removed = (await main.listKeys()).filter((key) => !known.has(key));
	if (removed.length === 0) return;
	// A broken file could have left them off its list.
	await second.checkStructure();
	main.write(Object.fromEntries(removed.map((key) => [key, null])));
}

async function readStanding() {
	const mainCount = readMainCount();
	const rows = await second.read(COUNTS);
	const [count, lastErase, wholeSince] = COUNTS.map((key) => rows.get(key)).map((row) =>
		row && second.isSound(row) ? countIn(row.text) : 0,
	);
	if (count < mainCount) {
		repairs.isSecondCopyMended = true;
		await second.erase();
		await second.write({ [WRITE_COUNT]: `${mainCount}` });
		return { count: mainCount, isMainBehind: false, isSecondWhole: false, areAlike: false };
	}
	if (mainCount < lastErase) main.erase();
	else if (mainCount < wholeSince) await removeKeysOnlyInMain();
	return { count, isMainBehind: mainCount < count, isSecondWhole: wholeSince > 0, areAlike: false };
}

function rightText(mainText, row) {
	if (!row || row.text === mainText) return mainText;
	if (second.isSound(row)) return row.text;
	// The last trace of a day is kept for the user to see, marked so that it is never read as entries.
	const isLastTrace = mainText === null && row.text !== null && standing?.isMainBehind;
	return isLastTrace ? `damaged: ${row.text}` : mainText;
}

async function compare(keys) {
	const rows = await second.read(keys);
	return main.read(keys).map((mainText, index) => {
		const key = keys[index];
		const row = rows.get(key);
		const text = rightText(mainText, row);
		return { key, text, row, isInMain: text === mainText };
	});
}

const valuesIn = (found) => Object.fromEntries(found.map(({ key, text }) => [key, text]));

async function writeTo(copy, found) {
	if (found.length) await copy.write(valuesIn(found));
}

const missingFromMain = (found) => found.filter(({ isInMain }) => !isInMain);
const missingFromSecond = (found) =>
	found.filter(({ text, row }) => (row ? !second.isSound(row) : text !== null));

function noteRecovered(found) {
	for (const { key } of missingFromMain(found)) repairs.recoveredKeys.add(key);
	return found;
}

// A broken file can give an outdated row, so it is checked before it first overrules the main copy.
async function compareWarily(keys) {
	const found = await compare(keys);
	if (missingFromMain(found).length && !standing.isStructureSound) {
		await second.checkStructure();
		standing.isStructureSound = true;
	}
	return noteRecovered(found);
}

function nothingIfDamaged(error) {
	if (!second.isDamage(error)) throw error;
	return [];
}

// If the main copy has lost data too, whatever can still be read is taken out first.
async function discardSecondCopy() {
	const mayHoldMore = standing ? standing.isMainBehind : readMainCount() === 0;
	const keys = mayHoldMore ? await second.listKeys().catch(nothingIfDamaged) : [];
	for (const key of keys.filter(isDiaryKey)) {
		const found = await compare([key]).then(noteRecovered, nothingIfDamaged);
		await writeTo(main, missingFromMain(found));
	}
	repairs.isSecondCopyMended = true;
	standing = null;
	await second.erase();
}

async function withCopies(work) {
	const run = async () => work((standing ??= await readStanding()));
	try {
		return await run();
	} catch (error) {
		if (second.isDamage(error)) return discardSecondCopy().then(run);
		// A write that reported failure may have been made all the same.
		standing = null;
		throw error;
	}
}

// A diary can still be read, and backed up, when the second copy will not open on a full disk.
async function reading(fromMain, fromBoth) {
	try {
		await withCopies(() => {});
	} catch (error) {
		if ((await main.listKeys()).length === 0) throw error;
		return fromMain();
	}
	return withCopies(({ areAlike }) => (areAlike ? fromMain() : fromBoth()));
}

export const read = (keys) =>
	reading(
		() => main.read(keys),
		async () => (await compareWarily(keys)).map(({ text }) => text),
	);

async function listKeysOfBoth() {
	const inMain = new Set(await main.listKeys());
	const others = (await second.listKeys()).filter((key) => !inMain.has(key));
	return [...inMain, ...(await second.withoutRemoved(others))];
}

/** In sorted order. A long diary has thousands, so they are remembered until one comes or goes. */
export async function listKeys() {
	if (standing?.keys) return [...standing.keys];
	const keys = (await reading(main.listKeys, listKeysOfBoth)).filter(isDiaryKey).sort();
	if (standing) standing.keys = new Set(keys);
	return keys;
}

function forgetOutdatedKeys(current, values) {
	const isListedRight = ([key, text]) => current.keys?.has(key) === (text !== null);
	if (!Object.entries(values).every(isListedRight)) current.keys = null;
}

async function commit(current, values) {
	const counted = { ...values, [WRITE_COUNT]: `${current.count + 1}` };
	forgetOutdatedKeys(current, values);
	await second.write(counted);
	current.count += 1;
	try {
		// The count comes last, so that a large write which is cut short leaves this copy behind.
		await inSlices(Object.entries(counted), KEYS_PER_WRITE, (slice) =>
			main.write(Object.fromEntries(slice)),
		);
	} catch {
		// The write is safe in the second copy, and reads compare the two until it is mended.
		standing = null;
	}
}

export async function update(keys, decide) {
	// Unlike a read, a write never goes by the main copy alone.
	await withCopies(() => {});
	const writes = decide(await read(keys));
	if (Object.keys(writes).length) await withCopies((current) => commit(current, writes));
}

/** Only the erasing has to work, so that a full disk is no obstacle. */
export async function replaceAll(values) {
	// The count goes on, so that a copy which a power cut brings back is known to be the older one.
	const count = `${Math.max(readMainCount(), standing?.count ?? 0) + 1}`;
	const counted = { ...values, [WRITE_COUNT]: count };
	standing = null;
	takeRepairs();
	// The main copy goes first, so that a kill never leaves an outdated one as the only copy.
	main.erase();
	try {
		main.write(counted);
	} catch {
		// The second copy gets the values, unless there is no room for them either.
	}
	await second.erase();
	await second.write({ ...counted, [LAST_ERASE]: count }).catch(() => {});
}

/**
 * Starts a comparison of the whole diary, or gives null when the copies are known to be alike. Call
 * `mend` on each slice of its `keys`, and then `finishComparison`. Other calls may come between.
 */
export const startComparison = () =>
	withCopies(async (current) => {
		if (current.areAlike) return null;
		const keys = unique([...(await main.listKeys()), ...(await second.listKeys())]);
		return { keys: keys.filter(isDiaryKey), standingAtStart: current };
	});

export const mend = (keys) =>
	withCopies(async (current) => {
		const found = await compareWarily(keys);
		forgetOutdatedKeys(current, valuesIn(found));
		await writeTo(main, missingFromMain(found));
		const lacking = missingFromSecond(found);
		await writeTo(second, lacking);
		// A key with no row at all is just waiting to be copied.
		if (lacking.some(({ row }) => row)) repairs.isSecondCopyMended = true;
	});

export const finishComparison = ({ standingAtStart }) =>
	withCopies(async (current) => {
		// After any fault on the way, the slices before it prove nothing.
		if (current !== standingAtStart) return;
		await second.checkStructure();
		await commit(current, current.isSecondWhole ? {} : { [WHOLE_SINCE]: `${current.count + 1}` });
		Object.assign(current, { isMainBehind: false, isSecondWhole: true, areAlike: true });
	});

/** What has been put right since the last call. */
export function takeRepairs() {
	const { recoveredKeys, isSecondCopyMended } = repairs;
	repairs = { recoveredKeys: new Set(), isSecondCopyMended: false };
	return { recoveredKeys: [...recoveredKeys], isSecondCopyMended };
}
