<!doctype html>
<html lang="en">
	<head>
		<meta charset="utf-8" />
		<meta
			name="viewport"
			content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
		/>
		<meta name="color-scheme" content="dark" />
		<title>%WEB_TITLE%</title>
		<link rel="manifest" href="/manifest.webmanifest" />
		<link rel="apple-touch-icon" href="/icon-192.png" />
		<style>
			html,
			body,
			#root {
				height: 100%;
			}
			body {
				overflow: hidden;
			}
			#root {
				display: flex;
			}
		</style>
	</head>
	<body>
		<noscript>This diary needs JavaScript.</noscript>
		<div id="root"></div>
		<script>
			// The first use of Intl takes a tenth of the launch, so it is made while the app downloads.
			setTimeout(() => new Intl.DateTimeFormat([], { hour: 'numeric' }));
		</script>
	</body>
</html>
