import type { Language, Settings } from '../../types/settings';

/** `system` picks the first supported language of `languageTags`, else English. */
export const resolveLanguage = (
  setting: Settings['language'],
  languageTags: string[],
): Language => {
  if (setting !== 'system') {
    return setting;
  }
  const supportedTag = languageTags.find(tag => /^(zh|en)\b/i.test(tag));
  return supportedTag?.toLowerCase().startsWith('zh') ? 'zh' : 'en';
};
