import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStyles } from '../../hooks/useStyles';
import { Button, type ButtonProps } from '../Button/Button';
import { Row } from '../Layout/Flex';
import { AppText } from '../Text/AppText';
import { createStyles } from './Dialog.styles';
import { DialogWindow } from './DialogWindow';

type Props = {
  title: string;
  message?: string;
  /** Shown at the end, in order. The main action comes last. */
  actions: ButtonProps[];
  /** Called by the Android Back button and VoiceOver's escape gesture. */
  onDismiss: () => void;
  children?: ReactNode;
};

/** A modal dialog. It is open for as long as it is mounted. */
export const Dialog = ({
  title,
  message,
  actions,
  onDismiss,
  children,
}: Props) => {
  const styles = useStyles(createStyles);
  return (
    <DialogWindow title={title} onDismiss={onDismiss}>
      <View
        collapsable={false}
        style={styles.scrim}
        onAccessibilityEscape={onDismiss}
      >
        <View style={styles.dialog}>
          <AppText role="heading" variant="title" style={styles.title}>
            {title}
          </AppText>
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.content}
          >
            {message !== undefined && (
              <AppText color="muted">{message}</AppText>
            )}
            {children}
          </ScrollView>
          <Row wraps style={styles.actions}>
            {actions.map(action => (
              <Button key={action.label} {...action} isCompact />
            ))}
          </Row>
        </View>
      </View>
    </DialogWindow>
  );
};
