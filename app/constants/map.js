/** The side of a map pin, in points. */
export const PIN_SIZE = 56;
