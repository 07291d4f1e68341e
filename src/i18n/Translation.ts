/**
 * The shape that Korean strings must have: every English key, apart from English singulars.
 * A plural has no `_other` suffix: without Intl.PluralRules, as on Hermes, i18next looks for `_one`
 * in Korean too, and then falls back to the bare key.
 */

export type Translation<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};
