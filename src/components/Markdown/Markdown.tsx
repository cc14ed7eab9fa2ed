import { useMemo } from 'react';
import MarkdownDisplay, { MarkdownIt } from 'react-native-markdown-display';
import type { ProseVariant } from '../../constants/fonts';
import { useTheme } from '../../hooks/useTheme';
import { createStyles } from './Markdown.styles';
import { RENDER_RULES } from './renderRules';

const PARSER = MarkdownIt({ html: false, linkify: false, typographer: false });

type Props = { children: string; variant?: ProseVariant };

/** Renders bundled Markdown. It opens no link and loads no image. */
export const Markdown = ({ children, variant = 'document' }: Props) => {
  const theme = useTheme();
  const styles = useMemo(() => createStyles(theme, variant), [theme, variant]);
  return (
    <MarkdownDisplay markdownit={PARSER} rules={RENDER_RULES} style={styles}>
      {children}
    </MarkdownDisplay>
  );
};
