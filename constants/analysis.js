import { MINUTE } from './time.js';

export const ANALYSIS = {
	path: '/analyse',
	minDays: 7,
	maxDays: 90,
	maxItems: 2000,
	timeoutMs: MINUTE,
};

export const CONFIDENCES = ['low', 'medium', 'high'];

export const STATUSES = ['pending', 'done', 'failed'];

export const STOPPED = 'It was stopped before the answer came.';
