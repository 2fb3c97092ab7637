import { DiaryError } from '../errors.js';

/**
 * A file's bytes as text, without a byte-order mark. Bytes that are not UTF-8 are refused, with
 * `advice` on what to do, because a guess at their encoding would put wrong letters in the diary.
 */
export function decodeText(bytes, advice) {
	try {
		return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
	} catch {
		throw new DiaryError(`This file is not UTF-8 text. ${advice}`);
	}
}
