import { clsx } from 'clsx';
import { twMerge } from 'tailwind-merge';

/** Joins class names, letting a later one override an earlier one of the same kind. */
export const classNames = (...names) => twMerge(clsx(names));
