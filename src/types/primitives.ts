import * as z from 'zod/mini';

export const centsSchema = z.int().brand<'Cents'>();
export type Cents = z.infer<typeof centsSchema>;

/** A non-negative decimal in plain notation, never an exponent. */
export const decimalSchema = z.string().check(z.regex(/^\d{1,60}(\.\d{1,100})?$/));

export const instantSchema = z.string().check(z.refine((text) => !Number.isNaN(Date.parse(text))));

export const countSchema = z.int().check(z.nonnegative());

/** A clock, in milliseconds since 1970. */
export type Now = () => number;
