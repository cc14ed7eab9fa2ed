import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { AppText } from '../Text/AppText';
import { createStyles } from './Hero.styles';

type Figure = { label: string; value: string | number };

/** A longer value wraps in a third of a phone's width. */
const MAX_SHORT_VALUE_LENGTH = 9;

const getValueVariant = (figures: Figure[]) => {
  const values = figures.map(({ value }) => value);
  if (values.every(value => typeof value === 'number')) {
    return 'figure';
  }
  return values.every(value => String(value).length <= MAX_SHORT_VALUE_LENGTH)
    ? 'section'
    : 'row';
};

export type HeroProps = {
  /** Extra content on the blue block, above the figures. */
  heroContent?: ReactNode;
  figures?: Figure[];
  /** The content of the card that overlaps the hero's lower edge. */
  overlap?: ReactNode;
};

/** The lower part of the blue block. It scrolls away under the title bar. */
export const Hero = ({ heroContent, figures, overlap }: HeroProps) => {
  const styles = useStyles(createStyles);
  return (
    <View>
      <View style={styles.overscrollFill} />
      <View style={[styles.hero, Boolean(overlap) && styles.overlappedHero]}>
        <View style={styles.column}>
          {heroContent}
          {figures && (
            <View style={styles.strip}>
              {figures.map(({ label, value }, index) => (
                <View
                  key={label}
                  accessible
                  style={[styles.figure, index > 0 && styles.dividedFigure]}
                >
                  <AppText
                    variant={getValueVariant(figures)}
                    color="onFill"
                    isCentered
                  >
                    {value}
                  </AppText>
                  <AppText variant="detail" color="onFill" isCentered>
                    {label}
                  </AppText>
                </View>
              ))}
            </View>
          )}
        </View>
      </View>
      {overlap && (
        <View style={styles.column}>
          <View style={styles.overlapCard}>{overlap}</View>
        </View>
      )}
    </View>
  );
};
