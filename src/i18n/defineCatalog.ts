/** The keys of an English catalogue, less the singular forms that Chinese lacks. */
type ChineseCatalog<English> = {
  [
    Key in keyof English as Exclude<Key, `${string}_one`>
  ]: English[Key] extends string ? string : ChineseCatalog<English[Key]>;
};

/** Pairs an area's strings so that a missing translation is a type error. */
export const defineCatalog = <const English>(catalog: {
  en: English;
  zh: NoInfer<ChineseCatalog<English>>;
}) => catalog;
