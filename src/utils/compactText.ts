/** Converts full-width characters to their plain forms and removes all whitespace. */
export const compactText = (text: string): string =>
  text.normalize('NFKC').replace(/\s/g, '');
