import { Appearance, TextInput } from 'react-native';
import { enableScreens } from 'react-native-screens';

const MAX_TAP_DISTANCE = 10;

/** A mouse drag ends in a click, whereas a finger's swipe never ends in a tap. */
const suppressClickAfterDrag = () => {
  let pressX = 0;
  window.addEventListener(
    'pointerdown',
    event => {
      pressX = event.clientX;
    },
    { capture: true },
  );
  window.addEventListener(
    'click',
    event => {
      const isPointerClick = event.detail > 0;
      if (
        isPointerClick &&
        Math.abs(event.clientX - pressX) > MAX_TAP_DISTANCE
      ) {
        event.stopPropagation();
      }
    },
    { capture: true },
  );
};

/** Closes the gaps between a browser and a phone, so that `src/` need not know of them. */
export const emulatePhoneBehaviour = (): void => {
  // BottomSheetTextInput calls this on blur; react-native-web has only the older name.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
  // A browser has no system UI for the app to theme.
  Object.assign(Appearance, { setColorScheme: () => {} });
  // Hides inactive tabs.
  enableScreens();
  suppressClickAfterDrag();
};
