import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image, Linking } from 'react-native';
import { Markdown } from '../../../src/components/Markdown/Markdown';
import { SERIF_FONT_FAMILY } from '../../../src/constants/fonts';
import { DARK_PALETTE } from '../../../src/constants/palette';
import { createTheme } from '../../../src/constants/theme';
import { ARTICLE_TEXTS } from '../../../src/content/generated/articleTexts';
import { ThemeContext } from '../../../src/hooks/useTheme';

const MARKDOWN_MARK_PATTERN = /[*_#`~|\\<>[\]]|^[-+]|^\d+\.\D/;

test('an image shows its alternative text and loads nothing', () => {
  render(<Markdown>![A map](https://example.invalid/map.png)</Markdown>);

  expect(screen.getByText('A map')).toBeOnTheScreen();
  expect(screen.UNSAFE_queryByType(Image)).toBeNull();
});

test.each([
  ['a link', '[Label](https://example.invalid)'],
  ['a linked image', '[![Label](map.png)](https://example.invalid)'],
])('pressing %s opens nothing', (_description, source) => {
  render(<Markdown>{source}</Markdown>);

  fireEvent.press(screen.getByText('Label'));

  expect(Linking.openURL).not.toHaveBeenCalled();
});

test('HTML stays text', () => {
  render(<Markdown>{'<img src="map.png">'}</Markdown>);

  expect(screen.getByText('<img src="map.png">')).toBeOnTheScreen();
});

test('a heading has the heading role', () => {
  render(<Markdown>## Privacy</Markdown>);

  expect(screen.getByRole('heading', { name: 'Privacy' })).toBeOnTheScreen();
});

test('a heading is larger and bolder than body text', () => {
  render(<Markdown>## Privacy</Markdown>);

  expect(screen.getByText('Privacy')).toHaveStyle({
    fontSize: 17,
    fontWeight: '700',
  });
});

test('serif text follows the theme and the text size', () => {
  render(
    <ThemeContext value={createTheme(true, 'L')}>
      <Markdown variant="classical">山不在高</Markdown>
    </ThemeContext>,
  );

  expect(screen.getByText('山不在高')).toHaveStyle({
    color: DARK_PALETTE.text,
    fontFamily: SERIF_FONT_FAMILY,
    fontSize: 23,
  });
});

describe('stray Markdown marks', () => {
  test.each(['**注意：**这里', '##标题', '-条目', '1.条目'])(
    'are detected in %s',
    source => {
      render(<Markdown>{source}</Markdown>);

      expect(screen.getByText(MARKDOWN_MARK_PATTERN)).toBeOnTheScreen();
    },
  );

  test.each(Object.entries(ARTICLE_TEXTS))(
    'are absent from %s',
    (_articleId, { body, appreciation }) => {
      render(<Markdown>{`${body}\n\n${appreciation ?? ''}`}</Markdown>);

      expect(screen.queryByText(MARKDOWN_MARK_PATTERN)).toBeNull();
    },
  );
});
