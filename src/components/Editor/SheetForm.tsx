import {
  BottomSheetScrollView,
  type BottomSheetScrollViewMethods,
  BottomSheetTextInput,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useMemo, useRef } from 'react';
import { View } from 'react-native';
import { SPACING } from '../../constants/metrics';
import { FormContext } from '../Form/FormContext';
import { styles } from './SheetForm.styles';

/** The scrolling fields of an editor. It scrolls to the topmost field that has an error. */
export const SheetForm = ({ children }: { children: ReactNode }) => {
  const scrollView = useRef<BottomSheetScrollViewMethods>(null);
  const content = useRef<View>(null);

  const formHost = useMemo(() => {
    let isRevealing = false;
    const revealField = (field: View) => {
      // Fields report in document order, so the first of a batch is the topmost.
      if (isRevealing || !content.current) {
        return;
      }
      isRevealing = true;
      requestAnimationFrame(() => {
        isRevealing = false;
      });
      field.measureLayout(content.current, (_left, top) =>
        scrollView.current?.scrollTo({ y: top - SPACING.lg, animated: false }),
      );
    };
    return { Input: BottomSheetTextInput, revealField };
  }, []);

  return (
    <BottomSheetScrollView ref={scrollView} keyboardShouldPersistTaps="handled">
      <View ref={content} style={styles.fields}>
        <FormContext value={formHost}>{children}</FormContext>
      </View>
    </BottomSheetScrollView>
  );
};
