type ArabicPluralForms = Partial<Record<`${string}_${'zero' | 'two' | 'few' | 'many'}`, string>>;

type Translated<Messages> = {
  [Key in keyof Messages]: Messages[Key] extends string ? string : Translated<Messages[Key]> & object;
} & ArabicPluralForms;

/** Pairs a feature's English text with its Arabic text. A key that is missing from either fails the type check. */
export function defineMessages<Messages>(en: Messages, ar: NoInfer<Translated<Messages>>) {
  return { en, ar: ar as Messages };
}
