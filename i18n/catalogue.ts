import type { en } from './en';

/** The same keys as the English `T`. A counted phrase may add Russian's two further forms. */
export type Translation<T> = {
  [Key in keyof T]: T[Key] extends string ? string : Translation<T[Key]>;
} & {
  [
    Key in keyof T as Key extends `${infer Stem}_other` ? `${Stem}_${'few' | 'many'}` : never
  ]?: string;
};

export type Catalogue = Translation<typeof en>;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}
