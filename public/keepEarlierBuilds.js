// Part of the service worker. Workbox deletes a build's files when the next one takes over, but a
// page of that build may still be open, with a form in it, and ask for one of its own chunks.
const BUILDS_KEPT = 3;

async function keepCurrentBuild() {
	const name = (await caches.keys()).find((key) => key.includes('-precache-'));
	if (!name || !self.registration.active) return;
	const [current, earlier] = await Promise.all([caches.open(name), caches.open('earlier-builds')]);
	// Workbox adds a revision to the address of each file that has no hash in its name.
	const files = (await current.keys()).filter(({ url }) => !url.includes('?'));
	for (const file of files) await earlier.put(file, await current.match(file));

	const outdated = (await earlier.keys()).slice(0, -BUILDS_KEPT * files.length);
	await Promise.all(outdated.map((file) => earlier.delete(file)));
}

self.addEventListener('install', (event) => event.waitUntil(keepCurrentBuild()));
