import BottomSheet from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useEffect, useMemo, useState } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SPACING } from '../../constants/metrics';
import type { EditorState } from '../../hooks/useEditor';
import { useLocalizer } from '../../hooks/useLocalizer';
import { useStyles } from '../../hooks/useStyles';
import { useTheme } from '../../hooks/useTheme';
import { Button } from '../Button/Button';
import { IconButton } from '../Button/IconButton';
import { Row } from '../Layout/Flex';
import { AppText } from '../Text/AppText';
import { DiscardGuard } from './DiscardGuard';
import { createStyles } from './EditorSheet.styles';
import { SheetForm } from './SheetForm';

const SLIDE_ANIMATION = { duration: 220 };

/** Below this height, as on a phone in landscape, Save moves into the header. */
const MIN_HEIGHT_FOR_FOOTER = 420;

/** Must be positive: after a resize, the library ignores a target position of 0. */
const MIN_TOP_GAP = SPACING.xxl;

/** The library's handle announces itself as an English-only slider. */
const SheetHandle = () => {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
};

type Props = {
  title: string;
  editor: EditorState;
  /** The sheet's height at text size M. A smaller screen limits it. */
  height: number;
  children: ReactNode;
};

/** The bottom sheet of an editor route. It closes the route once the draft is saved. */
export const EditorSheet = ({ title, editor, height, children }: Props) => {
  const styles = useStyles(createStyles);
  const { t } = useLocalizer();
  const { textScale } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const [availableHeight, setAvailableHeight] = useState(0);
  const snapPoints = useMemo(
    () => [Math.min(height * textScale, availableHeight)],
    [availableHeight, height, textScale],
  );
  const { isDirty, isSaved } = editor;

  useEffect(() => {
    if (isSaved) {
      navigation.goBack();
    }
  }, [isSaved, navigation]);

  const hasFooter = availableHeight >= MIN_HEIGHT_FOR_FOOTER;
  const saveButton = (
    <Button
      label={t('common.save')}
      isCompact={!hasFooter}
      ignoresDoubleTap
      onPress={editor.saveDraft}
    />
  );

  return (
    <View
      collapsable={false}
      style={styles.screen}
      onAccessibilityEscape={navigation.goBack}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        style={styles.scrim}
        onPress={navigation.goBack}
      />
      <View
        style={[styles.sheetArea, { marginTop: insets.top }]}
        onLayout={event =>
          setAvailableHeight(event.nativeEvent.layout.height - MIN_TOP_GAP)
        }
      >
        {availableHeight > 0 && (
          <BottomSheet
            accessible={false}
            accessibilityRole={null}
            accessibilityLabel={null}
            snapPoints={snapPoints}
            enableDynamicSizing={false}
            enableContentPanningGesture={false}
            // Also removes the padding that the library adds below the screen.
            overDragResistanceFactor={0}
            enablePanDownToClose={!isDirty}
            animationConfigs={SLIDE_ANIMATION}
            keyboardBlurBehavior="restore"
            android_keyboardInputMode="adjustResize"
            backgroundComponent={null}
            handleComponent={SheetHandle}
            style={styles.sheet}
            onClose={navigation.goBack}
          >
            <Row style={styles.header}>
              <AppText role="heading" variant="title" style={styles.title}>
                {title}
              </AppText>
              {!hasFooter && saveButton}
              <IconButton
                icon={X}
                label={t('common.close')}
                onPress={navigation.goBack}
              />
            </Row>
            <SheetForm>{children}</SheetForm>
            {hasFooter && (
              <View style={[styles.footer, { marginBottom: insets.bottom }]}>
                {saveButton}
              </View>
            )}
          </BottomSheet>
        )}
      </View>
      <DiscardGuard isEnabled={isDirty && !isSaved} />
    </View>
  );
};
