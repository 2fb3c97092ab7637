import { HttpError } from './errors.js';

export const analyse = () => () => {
	throw new HttpError(501, 'This server computes no findings');
};
