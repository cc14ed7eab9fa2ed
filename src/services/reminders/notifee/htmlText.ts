/** Notifee parses titles, bodies and button names as HTML on Android. */
export const escapeHtml = (text: string): string =>
  text
    .replaceAll('&', '&amp;')
    .replaceAll('<', '&lt;')
    .replaceAll('>', '&gt;')
    .replaceAll('\n', '<br>');

/** The inverse of `escapeHtml`. */
export const unescapeHtml = (html: string): string =>
  html
    .replaceAll('<br>', '\n')
    .replaceAll('&gt;', '>')
    .replaceAll('&lt;', '<')
    .replaceAll('&amp;', '&');
