import { z } from 'zod';

/** Lets a number's schema check what was typed for it. Blank is null. */
export const typedNumber = <Schema extends z.ZodType>(schema: Schema) =>
  z.preprocess((typed: string) => {
    const text = typed.normalize('NFKC').trim();
    if (text === '') return null;
    return /^\d+$/.test(text) ? Number(text) : text;
  }, schema);
