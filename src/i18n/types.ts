interface EnglishPlural {
  one: string;
  other: string;
}
type ArabicPlural = Record<'zero' | 'one' | 'two' | 'few' | 'many' | 'other', string>;

/** The Arabic counterpart of an English dictionary: the same keys, and all six plural forms. */
export type Arabic<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : keyof English[Key] extends keyof EnglishPlural
      ? ArabicPlural
      : Arabic<English[Key]>;
};

/** The dotted path of each text in a dictionary. */
export type TextPath<Dictionary> = {
  [Key in keyof Dictionary & string]: Dictionary[Key] extends string
    ? Key
    : keyof Dictionary[Key] extends keyof EnglishPlural
      ? Key
      : `${Key}.${TextPath<Dictionary[Key]>}`;
}[keyof Dictionary & string];
