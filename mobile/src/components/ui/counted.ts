const numbers = new Intl.NumberFormat('en');

/** '1 room' or '1,200 rooms'. */
export const counted = (count: number, noun: string): string =>
  `${numbers.format(count)} ${noun}${count === 1 ? '' : 's'}`;
