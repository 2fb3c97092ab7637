// Everything that a model may choose from. It writes nothing that a user reads.

/** What names are sorted into: the label that a finding shows, and what the model is told it covers. */
export const GROUPS = {
	dairy: 'milk, cheese, yoghurt, cream, milky coffee',
	gluten: 'wheat, barley, rye: bread, pasta, pastry, beer',
	caffeine: 'coffee, tea, cola, energy drinks; not decaf or herbal tea',
	alcohol: 'wine, beer, spirits',
	'onion and garlic': 'also leek, shallot',
	eggs: 'also omelette, mayonnaise',
	nuts: 'also peanuts, seeds',
	pulses: 'beans, lentils, chickpeas, soya',
	seafood: 'fish, shellfish',
	'red meat': 'beef, lamb, pork',
	'cured meat': 'ham, bacon, sausage, salami',
	'aged or fermented food': 'mature cheese, pickles, soy sauce',
	nightshades: 'tomato, pepper, aubergine, potato',
	'the cabbage family': 'broccoli, cauliflower, sprouts, kale',
	citrus: 'also its juice',
	chocolate: 'also cocoa',
	'sugary food': 'sweets, cakes, sugary drinks',
	sweeteners: 'diet drinks, sugar-free gum',
	'fried or fatty food': 'chips, fast food',
	'spicy food': 'chilli, curry',
	'fizzy drinks': 'also sparkling water',
	'hard exercise': 'running, gym, sport',
	'gentle exercise': 'walking, yoga, stretching',
	'physical work': 'housework, gardening, lifting',
	'screen time': 'computer, gaming, television',
	socialising: 'parties, concerts, visits',
};

/** What a day's notes are tagged with, in the same form. */
export const TAGS = {
	stress: 'pressure, worry, an argument',
	travel: 'a journey, a night away',
	illness: 'a cold or other infection',
	'harsh weather': 'a storm, heat, cold, a change in pressure',
	menstruation: 'a period',
	'a missed meal': 'skipped or late meals, fasting',
	'noise, glare or smells': 'loud places, bright light, fumes',
};

/** Each is true of any finding, so a model that chooses badly cannot make a finding wrong. */
export const CAVEATS = {
	fewDays: 'More days of logging could still change this.',
	hiddenHabit: 'Something else that happens on the same days could lie behind it.',
	earlySign: 'The early phase of a symptom can itself change appetite, sleep and activity.',
	amount: 'The size of each portion or effort was not taken into account.',
	hiddenIngredient: 'A name does not show everything that is in a dish or drink.',
	feelingWell: 'People often do more when they already feel better.',
};
