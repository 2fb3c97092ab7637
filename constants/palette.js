// Each colour in the dark theme, then in the light one. An `on-` colour is for text on that fill.
const COLOR_PAIRS = {
	page: ['#1C1C1E', '#F2F2F7'],
	card: ['#2C2C2E', '#FFFFFF'],
	line: ['#3A3A3C', '#D1D1D6'],
	ink: ['#FFFFFF', '#1C1C1E'],
	muted: ['#AEAEB2', '#5C5C61'],
	accent: ['#409CFF', '#0060C0'],
	'accent-fill': ['#0066CC', '#0066CC'],
	danger: ['#FF6961', '#C20013'],
	'danger-fill': ['#D70015', '#D70015'],
	'on-fill': ['#FFFFFF', '#FFFFFF'],
	good: ['#30DB5B', '#1B7330'],
	caution: ['#FFD426', '#855700'],

	// Severity is one ramp that moves away from the page in lightness, so it reads in greyscale.
	mild: ['#96625D', '#F0B096'],
	'on-mild': ['#FFFFFF', '#1C1C1E'],
	moderate: ['#F0784F', '#C8431C'],
	'on-moderate': ['#1C1C1E', '#FFFFFF'],
	severe: ['#FFCF99', '#5E0B1B'],
	'on-severe': ['#1C1C1E', '#FFFFFF'],

	symptom: ['#FF6961', '#C20013'],
	food: ['#FFB340', '#A84B00'],
	drink: ['#70D7FF', '#00698F'],
	medication: ['#DA8FFF', '#8035AB'],
	activity: ['#30DB5B', '#1B7330'],
	sleep: ['#A5A3FF', '#4845C4'],
	note: ['#FFD426', '#855700'],
	steps: ['#66D4CF', '#0A6F6A'],
};

const column = (index) =>
	Object.fromEntries(Object.entries(COLOR_PAIRS).map(([name, pair]) => [name, pair[index]]));

export const THEME_COLORS = { dark: column(0), light: column(1) };
