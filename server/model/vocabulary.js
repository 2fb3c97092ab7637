// A model may use only the words below. No list of forbidden words can name every condition, remedy
// or language, and a refused draft only means that the server's own wording is shown.
const words = (text) => text.trim().split(/\s+/);

/** Words that state a direction, a time or a denial, by the claim that they make. */
export const CLAIMS = {
	up: words('higher more worse harder rough rougher bad'),
	down: words('lower less fewer better milder easier good'),
	same: words('similar alike'),
	denied: words('no not nothing without'),
	short: words('short shorter'),
	long: words('long longer'),
	weekday: words('weekday weekdays'),
	weekend: words('weekend weekends'),
	morning: words('morning mornings'),
	afternoon: words('afternoon afternoons'),
	evening: words('evening evenings'),
	night: words('overnight'),
};

/** Words that put things in an order, and so could turn a finding round. Only additions have them. */
export const ORDERING = words('after before followed earlier later next than other each');

/** Words that claim nothing alone. None of them can give an order or name a cause. */
export const NEUTRAL = words(`
	a an the this that these those it its your you and but or though although so with on in of to at as
	for by from across around over together is are was were be been may might could maybe perhaps
	possibly seem seems seemed appear appears appeared tend tends tended often sometimes usually mostly
	generally overall somewhat slightly just only still some several few went came felt sat stood out
	showed peaked logged linked associated coincided pain symptom symptoms sleep steps food drink
	activity day days week weeks nights time times diary entries pattern patterns link association
	correlation chance coincidence clear average level levels pairs runs spells clusters recent
`);

/** Caveats are asked for, so their "not" and "cause" do not count against a draft. */
export const CAVEATS = ['does not prove a cause', 'not proof of a cause', 'not a diagnosis'];
