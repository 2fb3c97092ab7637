export const whole = (number) => Math.round(number).toLocaleString('en-US');

export const tenths = (number) => number.toFixed(1);

export const counted = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;
