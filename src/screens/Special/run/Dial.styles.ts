import { StyleSheet, type TextStyle } from 'react-native';
import { SPACING } from '../../../constants/metrics';

export const RING_THICKNESS = 12;

/** Larger labels would not fit inside the smallest ring. */
export const MAX_LABEL_FONT_SCALE = 1.3;

const MIN_DIAL_SIZE = 200;
const MAX_DIAL_SIZE = 300;
const MAX_WIDTH_SHARE = 0.7;
const MAX_HEIGHT_SHARE = 0.36;

/** At this share of the diameter, "180:00" fits inside the ring. */
const DIGITS_SHARE = 0.21;

/** The ring's diameter, small enough to leave the Pause button on screen. */
export const getDialSize = (appWidth: number, windowHeight: number): number =>
  Math.round(
    Math.max(
      MIN_DIAL_SIZE,
      Math.min(
        MAX_DIAL_SIZE,
        appWidth * MAX_WIDTH_SHARE,
        windowHeight * MAX_HEIGHT_SHARE,
      ),
    ),
  );

export const getDigitsStyle = (dialSize: number): TextStyle => {
  const fontSize = Math.round(dialSize * DIGITS_SHARE);
  return {
    fontSize,
    lineHeight: fontSize + SPACING.lg,
    fontVariant: ['tabular-nums'],
  };
};

export const styles = StyleSheet.create({
  dial: { alignSelf: 'center', marginVertical: SPACING.sm },
  labels: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
