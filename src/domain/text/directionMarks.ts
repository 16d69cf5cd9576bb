/** The invisible characters that right-to-left text puts around a number or link, as the ranges of a character class. */
export const DIRECTION_MARKS = String.raw`\u061c\u200e\u200f\u202a-\u202e\u2066-\u2069`;
