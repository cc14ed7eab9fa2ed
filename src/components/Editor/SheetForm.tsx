import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { type HostInstance, TextInput, View } from 'react-native';
import { SPACING } from '../../constants/metrics';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { FormContext } from '../Form/FormContext';
import { styles } from './SheetForm.styles';

/** The scrolling fields of an editor. It scrolls to the topmost field that has an error. */
export const SheetForm = ({ children }: { children: ReactNode }) => {
  const scrollView = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);

  const formHost = useMemo(() => {
    let isRevealing = false;
    const revealField = (field: HostInstance) => {
      // Fields report in document order, so the first of a batch is the topmost.
      if (isRevealing || !content.current) {
        return;
      }
      isRevealing = true;
      requestAnimationFrame(() => {
        isRevealing = false;
      });
      field.measureLayout(content.current, (_left, top) =>
        scrollView.current?.scrollTo({
          y: top - SPACING.xxxl,
          animated: false,
        }),
      );
    };
    return { Input: BottomSheetTextInput, revealField };
  }, []);

  // The sheet shrinks after a field takes focus, which can hide that field.
  const isKeyboardVisible = useIsKeyboardVisible();
  useEffect(() => {
    const focusedInput = TextInput.State.currentlyFocusedInput();
    if (isKeyboardVisible && focusedInput) {
      formHost.revealField(focusedInput);
    }
  }, [formHost, isKeyboardVisible]);

  return (
    <BottomSheetScrollView ref={scrollView} keyboardShouldPersistTaps="handled">
      <View ref={content} style={styles.fields}>
        <FormContext value={formHost}>{children}</FormContext>
      </View>
    </BottomSheetScrollView>
  );
};
