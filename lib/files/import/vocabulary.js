// What headings and names usually mean. Each pattern is tested against `wordsOf` some text.
import { wordsOf } from './cells.js';

const oneOf = (...lines) => new RegExp(`^(${lines.join('|')})$`);
const holding = (...lines) => new RegExp(`(^| )(${lines.join('|')})( |$)`);

const FURTHER_SYMPTOMS =
	'(other|associated|accompanying) symptoms?|begleitsymptome|autres symptomes|otros sintomas';
const MEDICINE_KINDS = '(rescue|acute|pain|prevent(at)?ive|daily|other|morning|evening|night)';
const PAINS =
	'\\w*(aches?|pains?|schmerz(en|starke)?|weh|pijn)|migraines?|migrane|migrana|douleurs?|dolore?|dor';

export const PAIN_WORDS = holding(PAINS);

/** The words for each category itself, as a heading over names or in a category column. */
export const CATEGORY_WORDS = {
	symptom: oneOf(
		'symptoms?|symptom pain|complaints?',
		FURTHER_SYMPTOMS,
		'beschwerden?|symptomes?|symptomen|sintom[aio]s?|klachten?',
	),
	food: oneOf(
		'foods?( eaten| items?| name| diary|( and| or)? drinks?)?|((morning|midday|evening|main) )?meals?',
		'(what .*)?(ate|eat|eaten)|diet|nutrition',
		'breakfast|lunch|dinner|supper|snacks?|essen|mahlzeit(en)?|repas|aliment(o?s?)|comidas?|cibo|eten',
		'fruhstuck|(mittag|abend)essen|(petit )?dejeuner|diner|desayuno|almuerzo|cena|colazione|pranzo',
		'cafe da manha|almoco|jantar|ontbijt|avondeten',
	),
	drink: oneOf(
		'(what .*)?(drinks?|drank)|beverages?|getranke?|boissons?|bebidas?|bevand[ae]|drinken',
	),
	medication: oneOf(
		`(${MEDICINE_KINDS} )?(medications?|medicines?|meds?|drugs?|pills?|tablets|supplements?|pain ?killers?)( taken| used| name)?`,
		'medikamente?|tabletten|medicament(o?s?)|medicacion|medicacao|remedios?|farmac[oi]|medicatie|medicijn(en)?',
	),
	activity: oneOf(
		'activity|activities|exercises?|workouts?|sports?',
		'aktivitat(en)?|activites?|actividad(es)?|attivita|activiteit(en)?',
	),
	sleep: oneOf('sleep|nap|schlaf|sommeil|sueno|sonno|slaap|sono'),
	note: oneOf(
		'(\\w+ )?(notes?|comments?)|remarks?|journal|diary|memo',
		'notiz(en)?|bemerkung(en)?|kommentare?|remarques?|commentaires?|notas?|comentarios?',
		'observaciones|observacoes|opmerking(en)?|notities?',
	),
	steps: oneOf('(\\w+ )?steps( \\w+)?|step count|pas|schritte|pasos|passi|stappen|passos'),
};

/** Common names in each category, the more particular first: "pain relief" is not a symptom. */
export const NAME_WORDS = {
	medication: holding(
		'\\w*(profen|triptan|gepant|azole)|paracetamol|acetaminophen|aspirin|naproxen|tylenol|advil',
		'excedrin|codeine|vitamin|magnesium|meds?|medications?|medicines?|tablets?|pills?|\\d*(mg|mcg)',
	),
	symptom: holding(
		PAINS,
		'fatigue|tiredness|dizzy|dizziness|vertigo|bloat(ing|ed)?|cramps?|fog|anxiety|aura|rash|itch(ing)?',
		'reflux|heartburn|diarrho?ea|constipation|vomiting|tinnitus|stiffness|cough|nausea|nausees?|ubelkeit',
	),
	drink: holding(
		'coffee|tea|water|wine|beer|alcohol|caffeine|soda|cola|juice',
		'kaffee|caff?e|koffie|wasser|eau|agua|acqua|wein|vin|vinh?o|wijn|bier|al[ck]oh?ol',
	),
	activity: holding(
		'exercise|workout|walk(ing)?|run(ning)?|yoga|gym|swim(ming)?|cycling|meditation',
	),
	food: holding('dairy|gluten|sugar|chocolate|cheese|bread|eggs?|nuts|spicy|foods?'),
};

/** The key of the first of `patterns` that some words match. */
export const firstMatch = (patterns, words) =>
	Object.keys(patterns).find((key) => patterns[key].test(words));

/** The category that a cell of a category column stands for. */
export function categoryOf(text) {
	const words = wordsOf(text);
	return words === 'pain' ? 'symptom' : firstMatch(CATEGORY_WORDS, words);
}

const END = 'end(ed)?|stop(ped)?|finish(ed)?|until|recovered|resolved|ende|endzeit|fin|fine|einde';

export const HEADINGS = {
	when: holding(
		'date|day|time|datetime|timestamp|when|start(ed)?|began|onset|logged|created|occurred|year|month',
		'datum|tag|(uhr|start)?zeit|beginn|jahr|jour|heure|debut|annee|fecha|dia|hora(rio)?|inicio|data|ora|inizio|tijd',
	),
	time: oneOf(
		'((start|onset|local|event|entry|meal) )?time( of day| started| taken)?|when|start(ed)?|began|onset',
		'(uhr|start)?zeit|beginn|heure( de debut)?|debut|hora(rio)?( de inicio)?|inicio|ora|inizio|tijd',
	),

	question: /^(how|did|do|have|had|any|rate|was|were) /,
	timeUnit: oneOf('mins?|minutes|hrs|hours'),
	year: oneOf('year|yr|jahr|annee|ano|anno|jaar'),
	month: oneOf('month|monat|mois|mes|mese|maand'),
	day: oneOf('day|date|day of month|tag|jour|dia|giorno|dag'),
	end: holding(END),
	bedtime: oneOf(
		'bed ?time( start)?|(went |time )?to bed|bed|sleep (start|onset|time)|(fell )?asleep( at)?|lights out',
		'(ins|zu) bett|schlafenszeit|eingeschlafen|(heure d[eu] )?coucher|hora de (acostarse|dormir)|bedtijd',
	),
	wake: oneOf(
		'(wake|woke|got|get) ?(up)?( time| at)?|(bedtime|sleep) end',
		'aufgestanden|aufgewacht|(heure d[eu] )?(lever|reveil)|hora de (levantarse|despertar|acordar)|opgestaan',
	),
	sleep: holding('a?sleep|slept|bed|schlaf\\w*|sommeil|sueno|dormid[oa]s?|sonno|slaap'),
	sleepLength: oneOf(
		'(total )?((hours|hrs|minutes|time) (of )?)?(a?sleep|slept|in bed)( hours| hrs| h| minutes| min| dur(ation)?| length| time)?',
		'how (many hours|long|much) .*(sleep|slept).*',
		'schlaf(dauer)?|((heures|horas) de |ore di |uren )?(sommeil|sueno|sonn?o|slaap)',
	),
	sleepQuality: oneOf(
		'(sleep )?quality( of sleep)?|sleep (score|rating)|how (well )?did you sleep.*',
		'schlafqualitat|slaapkwaliteit|(qualite|calidad|qualita|qualidade) \\w+ (sommeil|sueno|sonn?o)',
	),
	name: oneOf(
		'(symptom |item |event )?name|symptom|complaint|condition|item|event|what|type',
		'beschwerde|nom|nombre|sintom[ao]|nome|klacht',
	),
	furtherSymptoms: oneOf(FURTHER_SYMPTOMS),
	description: oneOf('description|details?|text|entry|beschreibung|descripcion'),
	category: oneOf('(entry |event )?(category|type|kind)|kategorie|art|categorie|categoria|tipo'),
	severity: oneOf(
		'((pain|symptom|max|peak) )?(severity|intensity|level|score|rating|scale|strength)|how (bad|strong|severe)( (is|was) it)?',
		'(schmerz)?starke|intensitat|intensite|intensidade?|intensita|intensiteit|gravite|ernst',
	),
	value: oneOf('value|rating amount|wert|valeur|valore?'),
	duration: holding('duration|lasted|length|how long|dauer|duree|duracion|duracao|durata|duur'),
	amount: oneOf('(amount|dose|dosage|quantity|qty|portion)( \\w+)?|menge|dosis|quantite|cantidad'),
	// Ticked day by day, these are activities, as they are when logged by hand.
	circumstance: oneOf(
		'(on )?periode?|menstrua\\w+|menses|regl(a|es)|ongesteld|travel(led)?|late night|(skipped|missed) meals?',
	),
	taken: oneOf('taken|took it|(dose )?status|(ein)?genommen|pris|tomad[oa]'),
	count: oneOf('(tablets|pills|tabletten)( taken)?'),
	treatment: holding('treatments?|remed(y|ies)|taken?|took|helped'),
	unit: oneOf('units?|einheit|unite|unidad'),
	bodyArea: oneOf(
		'(body |pain )?(area|location|site|side|part|region)|where( .*)?',
		'ort|seite|stelle|zon[ae]|localisation|cote|lado|plaats',
	),
	// Triggers that a person guessed exist only on bad days, so as entries they would fake a pattern.
	remark: holding(
		'triggers?|causes?|mood|stress|energy|feelings?|relief|ausloser|stimmung|declencheurs?|humeur',
		'desencadenantes?|estres(se)?|animo|h?umore?|stemming|energi[ae]',
	),
	measurement: holding(
		'id|index|no|nr|number|count|row ?(names?)?|unnamed|week(day)?|day|cycle|age|total|average|mood',
		'energy|happiness|quality|score|sleep|temp(erature)?|weather|humidity|pressure|rain|wind|uv|weight',
		'hours?|distance|km|miles|bristol|stool|effect(iveness)?|relief|times?',
		'temperatu+ra?|wetter|meteo|clima|weer|gewicht|poids|peso|zyklus\\w*|ciclo',
	),
};

const TIME_WORDS = 'times?|when|at|(uhr|einnahme)?zeit|heure|hora|ora|tijd';
const TAKEN = 'taken?|took|einnahme(zeit)?|(ein)?genommen|prise|toma';

/** For headings such as "Time taken": the words that give one away, say nothing, or tell its kind. */
export const OWN_TIME = {
	named: holding(TIME_WORDS),
	fillers: new RegExp(`\\b(${TIME_WORDS}|${TAKEN}|eaten|of|the|der?|du|del|la|um)\\b`, 'g'),
	hints: { medication: holding(TAKEN, 'doses?'), food: holding('eaten') },
};

export const MEAL_NAME = /^(breakfast|brunch|lunch|dinner|supper|snacks?)\b/;

export const TOTALS = oneOf('(grand )?totals?|sum|average|avg|mean|summe|gesamt|moyenne|totale');

/** Units of time in a heading, as `minutesIn` reads them. */
export const TIME_UNITS = {
	min: holding('m|mins?|minutes?|minuten|minutos'),
	h: holding('h|hrs?|hours?|std|stunden|heures|horas'),
	s: holding('s|secs?|seconds?'),
	d: holding('days|tage|jours'),
};
