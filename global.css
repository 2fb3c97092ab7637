@tailwind base;
@tailwind components;
@tailwind utilities;

@layer utilities {
	/* `reading-order` counts only if the parent asks for it, and a list's own box takes no class. */
	.follows-reading-order div {
		reading-flow: source-order;
	}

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
