declare const brand: unique symbol;

/** Keeps values of one primitive type apart, such as money and amounts. */
export type Brand<Value, Name extends string> = Value & { readonly [brand]: Name };
