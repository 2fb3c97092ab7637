const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

class Markup {
	constructor(source) {
		this.source = source;
	}
}

function sourceOf(value) {
	if (value instanceof Markup) return value.source;
	if (Array.isArray(value)) return value.map(sourceOf).join('');
	if (value === false || value === null || value === undefined) return '';
	return String(value).replace(/[&<>"']/g, (sign) => ENTITIES[sign]);
}

/** A template tag for HTML. Every value in it is text, unless this tag made it. */
export const markup = (parts, ...values) =>
	new Markup(parts.map((part, index) => part + sourceOf(values[index])).join(''));
