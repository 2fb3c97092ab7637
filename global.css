@tailwind base;
@tailwind components;
@tailwind utilities;

@layer utilities {
	/* Out of sight and reach, with its scroll position kept. `visibility` restyles all that is inside. */
	.covered {
		content-visibility: hidden;
	}
	@supports not (content-visibility: hidden) {
		.covered {
			visibility: hidden;
		}
	}
}
