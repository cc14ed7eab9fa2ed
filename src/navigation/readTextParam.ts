/** Reads a link parameter as text. A link can repeat a parameter or leave it without a value. */
export const readTextParam = (
  params: object | undefined,
  name: string,
): string | undefined => {
  const value: unknown = params && Reflect.get(params, name);
  const [firstValue] = [value].flat();
  return typeof firstValue === 'string' ? firstValue : undefined;
};
