// The words by which a model's wording is judged. They err towards refusing, since a refused
// draft only means that the server's own wording is shown.
const anyOf = (words, flags = '') =>
	new RegExp(`\\b(?:${words.trim().split(/\s+/).join('|').replaceAll('_', ' ')})\\b`, flags);

const DIAGNOSIS = anyOf(String.raw`
	diagnos\w* condition\w* disease\w* disorder\w* syndrome\w* illness\w* infect\w* inflam\w*
	allerg\w* intoleran\w* sensitiv\w* deficien\w* dehydrat\w* withdrawal hormon\w* chronic clinical\w*
	\w+itis \w+algia \w+osis \w+a?emia \w+pathy migraine\w* cluster_headache\w* tension.type
	tension_headache\w* cancer\w* tumou?r\w* diabet\w* co?eliac crohn\w* ibs ibd gerd pcos pms pmdd
	reflux ulcer\w* gout lupus lyme asthma eczema sciatica epilep\w* stroke hypertension apno?ea
	insomnia depress\w* anxiety suffer\w* consistent_with indicat\w* signs?_of symptoms?_of
	typical_of characteristic points?_to sounds_like looks_like
	you(?:'ve|_(?:\w+_){0,2}have) you(?:'re|_are|_(?:may|might|could)_be)
`);

const ADVICE = anyOf(String.raw`
	should\w* must ought need\w* recommend\w* advi[sc]\w* consider\w* try\w* avoid\w* stop\w* quit\w*
	cut\w* eliminat\w* limit\w* skip\w* switch\w* take taking help\w* worth benefit\w* prevent\w*
	aim consult\w* doctor\w* treat\w* therap\w* cure\w* remed\w* prescri\w* dos(?:e|es|age|ing) mg
	medic\w* drug\w* pills? tablets? supplement\w* painkiller\w* ibuprofen paracetamol acetaminophen
	aspirin naproxen \w*triptans? magnesium you_(?:can|could|may|might) give_up stay_away
`);

// A sentence that opens with one of these is an order.
const ORDER =
	/(?:^|[.!?:;]\s)(?:please|go|get|keep|use|start|see|ask|eat|drink|reduce|increase|make|do|don't)\b/;

const CERTAINTY = anyOf(String.raw`
	caus\w* because due_to leads?_to led_to responsible culprit blame triggers_\w+ triggered
	prov(?:e|es|ed|en) proof confirm\w* certain\w* definite\w* undoubted\w* clearly strong\w*
	significant\w* confiden\w* always every
`);

const NUMBER_WORD = anyOf(String.raw`
	zero one two three four five six seven eight nine ten eleven twelve \w+teen
	(?:twen|thir|for|fif|six|seven|eigh|nine)ty hundred\w* thousand\w* dozen\w*
	half twice doubl\w* tripl\w* percent\w*
`);

// Digits, links, and letters of scripts that these lists cannot judge.
const UNCHECKABLE = /\p{N}|\p{Cf}|:\/\/|www\.|[^\P{L}\p{Script=Latin}]/u;

export const FORBIDDEN = [DIAGNOSIS, ADVICE, ORDER, CERTAINTY, NUMBER_WORD, UNCHECKABLE];

/** Caveats are asked for, so their "not" and "cause" do not count against a draft. */
export const CAVEAT = anyOf(
	String.raw`
		(?:not|doesn't|isn't)_(?:prove|proof_of|show|mean|imply)_(?:a_cause|cause|causation)
		not_(?:proof|a_cause|causation|a_diagnosis) due_to_chance
	`,
	'g',
);

/** What a sentence can claim about direction and timing. */
export const CLAIMS = {
	up: anyOf(String.raw`higher more worse\w* greater increas\w* ris(?:e|es|ing) rose heavier`),
	down: anyOf(String.raw`
		lower\w* less\w* fewer few better milder lighter gentler reduc\w* decreas\w* eas(?:e|es|ed|ier|ing)
		reli[ef]\w* improv\w* drop\w* fell falls? down protect\w* calm\w* sooth\w* free least rare\w* seldom
	`),
	same: anyOf(String.raw`similar same_as the_same alike unchanged`),
	denied: anyOf(String.raw`no not none nothing never neither without unrelated \w+n't`),
	nextDay: anyOf(
		String.raw`days?_(?:after|before) (?:next|following|previous).(?:day|morning) a_day_later`,
	),
	short: anyOf(String.raw`short\w*`),
	long: anyOf(String.raw`long\w*`),
	weekday: anyOf(String.raw`weekdays? midweek workdays?`),
	weekend: anyOf(String.raw`weekends?`),
	morning: anyOf(String.raw`mornings?`),
	afternoon: anyOf(String.raw`afternoons?`),
	evening: anyOf(String.raw`evenings?`),
	night: anyOf(String.raw`(?:at|the)_night overnight night.?time`),
};
