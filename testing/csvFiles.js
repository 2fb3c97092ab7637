// Made-up files in the shapes that people bring to the importer.
const lines = (...rows) => rows.join('\n');

export const EVENT_SHEET = lines(
	'Päänsärkypäiväkirja;;;;',
	';;;;',
	'Päivä;Klo;Oire;Voimakkuus;Kesto',
	'17.11.2026;8:15;Päänsärky;5,5;2 h 15 min',
	';20:00;Huimaus;2;20 min',
	'28.11.2026;22:00;Päänsärky;9;27 h',
	'30.11.2026;7:00;Huimaus;15;',
);

export const DAY_SHEET = lines(
	'Day,Migraine,Bloating,Meals,Ibuprofen (mg),Steps,Air pressure,Comments',
	'10/5/26,6,0,"rice, fish",400,"7,450",1008,',
	'10/6/26,0,0,porridge,0,9020,1013,felt fine',
	'10/7/26,,3,,,,1019,',
);

export const BEARABLE = lines(
	'date,date formatted,weekday,time of day,category,rating/amount,detail,notes',
	'"21st Sep 2026","2026-09-21","Monday","pm","Symptom","3","Hip (left) ache (Severe)",""',
	'"21st Sep 2026","2026-09-21","Monday","7:40","Meds/Supplements","2.5","Bisoprolol (mg)",""',
	'"21st Sep 2026","2026-09-21","Monday","am","Food Diary","","Snacks: Figs | Salt, pepper crisps",""',
	'"21st Sep 2026","2026-09-21","Monday","all day","Lifestyle","","Gardening | Alcohol - None",""',
	'"21st Sep 2026","2026-09-21","Monday","18:30","Energy","2","Poor","Busy shift"',
	'"21st Sep 2026","2026-09-21","Monday","","Health measurements","5310","Step count (steps)",""',
	'"21st Sep 2026","2026-09-21","Monday","","Health measurements","52/70/131","Heart rate (bpm)",""',
	'"22nd Sep 2026","2026-09-22","Tuesday","","Sleep quality","2","Poor",""',
	'"22nd Sep 2026","2026-09-22","Tuesday","","Sleep","6:30","Asleep 23:45 - 06:15. In bed 22:30 - 06:40",". "',
);

export const MIGRAINE_BUDDY = lines(
	'"Date","Time Period","Description","Notes"',
	'"No events.","","",""',
	'',
	'"#","Started","Lasted","Geohash","Pain Level","Potential Triggers","Symptoms","Pain Positions","Helpful Medication","Unsure Medication","Notes"',
	'"1","19/08/26 22:10","1d 04h 00m","u33dc0","9","Heat, Red wine","Vomiting, Aura","Right Eye","2x Naproxen 250mg","",""',
	'"2","2/09/26 05:30","45m","u33dc0","0","","None","","","No medication","Aura only"',
);

export const DAYLIO = lines(
	'\ufefffull_date,date,weekday,time,mood,activities,note_title,note',
	'2026-06-12,12 June,Friday,10:05 pm,bad ,"choir | cramps ","Long day","Tea &amp; toast.<br><b>Early</b> night."',
	'2026-06-11,11 June,Thursday,12:30 am,rad,"","",""',
);

export const VISIBLE = lines(
	'observation_date,tracker_name,tracker_category,observation_value ',
	'2026-07-02,Brain fog,Brain,0 ',
	'2026-07-02,Crash,Experience,0 ',
	'2026-07-01,Brain fog,Brain,1 ',
	'2026-07-01,Sore throat,General,0 ',
	'2026-07-01,Socially demanding,Social,2 ',
	'2026-07-01,Resting HR,Measurement,3 ',
);

export const SLEEP_CYCLE = [
	'Start;End;Sleep quality;Time in bed;Wake up;Sleep Notes;Activity (steps)',
	'2026-02-04 00:20:30;2026-02-04 06:50:30;58%;6:30;:|;Coffee;4120',
	'2026-02-04 22:00:00;2026-02-05 06:00:00;100%;8:00;;;0',
	'2026-02-05 22:00:00;2026-02-07 06:00:00;9%;32:00;;;0',
	'2026-02-08 22:00:00;1970-01-01 00:00:00;0%;0:00;;;0',
].join('\r\r\n');

export const FITBIT = lines(
	'Corps',
	'Date,Poids',
	'"20-04-2026","71,5"',
	'',
	'Activités',
	'Date,Calories brûlées,Pas,Distance',
	'"20-04-2026","2 105","10 380","7,1"',
	'"21-04-2026","1 590","0","0"',
	'',
	'Sommeil',
	'Heure de début,Heure de fin,Minutes de sommeil',
	'"20-04-2026 10:45PM","21-04-2026 6:00AM","402"',
	'',
	'Journal alimentaire 20260420',
	'Totaux',
	'"Lipides","0"',
);

export const OURA = lines(
	'date,Sleep Score,Total Bedtime ,Bedtime Start,Bedtime End,Steps',
	'2026-10-25,91,32400,2026-10-24T23:00:00+02:00,2026-10-25T07:00:00+01:00,6004',
	'2026-10-26,None,None,None,None,12870',
	'2026-10-28,55,21600,2026-10-27T23:30:00-04:00,2026-10-28T05:30:00-04:00,None',
);

const NAMES = [
	['food', 'Porridge', '1 bowl', ''],
	['drink', 'Coffee', '1 cup', ''],
	['symptom', 'Headache', '', '6'],
	['medication', 'Ibuprofen', '400 mg', ''],
	['activity', 'Walk', '', ''],
];
const ROWS_PER_DAY = 14;

/** A home-made sheet of `count` events that ends with 2025, as a spreadsheet writes dates and times. */
export function longSheet(count) {
	const rows = Array.from({ length: count }, (_, index) => {
		const date = new Date(Date.UTC(2026, 0, -Math.floor(index / ROWS_PER_DAY)));
		const day = `${date.getUTCDate()}/${date.getUTCMonth() + 1}/${date.getUTCFullYear()}`;
		const time = `${7 + (index % ROWS_PER_DAY)}:${10 + (index % 50)}`;
		const note = index % 7 ? '' : `"Felt it, then forgot it (${index})"`;
		return [day, time, ...NAMES[index % NAMES.length], note].join(',');
	});
	return ['Date,Time,Type,Name,Amount,Severity,Notes', ...rows].join('\r\n');
}

/** Text or bytes as `pickFile` gives them. */
export function pickedFile(content) {
	const bytes = Buffer.from(content);
	return { name: 'diary.csv', size: bytes.length, bytes: async () => bytes };
}
