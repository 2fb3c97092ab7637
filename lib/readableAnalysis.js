import { CONFIDENCES, STATUSES } from '../constants/analysis.js';

const isText = (value) => typeof value === 'string';

const isObservation = (observation) =>
	isText(observation?.title) &&
	isText(observation.detail) &&
	CONFIDENCES.includes(observation.confidence);

/** What can be shown of a stored analysis. What cannot is null or left out, and `damaged` is set. */
export function readableAnalysis(row) {
	const facts = {
		createdAt: isText(row.createdAt) && !isNaN(Date.parse(row.createdAt)) ? row.createdAt : null,
		entryCount: Number.isInteger(row.entryCount) ? row.entryCount : null,
		status: STATUSES.includes(row.status) ? row.status : null,
	};
	const observations = row.observations.filter(isObservation);
	const damaged =
		Object.values(facts).includes(null) || observations.length < row.observations.length;
	return {
		...row,
		...facts,
		observations,
		errorMessage: isText(row.errorMessage) ? row.errorMessage : null,
		...(damaged && { damaged }),
	};
}
