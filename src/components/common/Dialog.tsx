/** A question or an explanation over the screen. React Native's Alert does nothing on the web. */

import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWords } from '@i18n/useWords';
import { colors, spacing } from '@styles/theme';

import { AppText, Heading } from './AppText';
import { Button } from './Button';
import { keyboardScroll } from './KeyboardPress';
import { Stack, surfaces } from './Layout';
import { Overlay } from './Overlay';

export interface DialogProps {
  title: string;
  /** Also called for Escape, Android's back and a tap outside. */
  onClose: () => void;
  children: ReactNode;
  testID?: string;
}

/** Shown for as long as it is rendered. */
export function Dialog({ title, onClose, children, testID }: DialogProps): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay transparent label={title} onClose={onClose}>
      <View
        style={[styles.scrim, { paddingTop: top + spacing.lg, paddingBottom: bottom + spacing.lg }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <ScrollView
          style={[surfaces.card, styles.sheet]}
          contentContainerStyle={styles.content}
          {...keyboardScroll}
          testID={testID}
        >
          <Heading size="title">{title}</Heading>
          {children}
        </ScrollView>
      </View>
    </Overlay>
  );
}

export interface NoticeDialogProps extends DialogProps {
  closeTestID?: string;
}

/** Something to read and close. */
export function NoticeDialog({
  closeTestID,
  children,
  ...dialog
}: NoticeDialogProps): ReactElement {
  const { t } = useWords();
  return (
    <Dialog {...dialog}>
      {children}
      <Button
        variant="secondary"
        label={t('common.close')}
        onPress={dialog.onClose}
        testID={closeTestID}
      />
    </Dialog>
  );
}

export interface ConfirmDialogProps {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  /** Goes between the message and the buttons. */
  children?: ReactNode;
  /** The buttons' are `<testID>-no` and `<testID>-yes`. */
  testID?: string;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  onConfirm,
  onCancel,
  children,
  testID,
}: ConfirmDialogProps): ReactElement {
  const { t } = useWords();
  return (
    <Dialog title={title} onClose={onCancel} testID={testID ?? 'confirm-dialog'}>
      <AppText color={colors.textMuted}>{message}</AppText>
      {children}
      <Stack key={title} gap="sm">
        <Button
          variant="secondary"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onCancel}
          testID={`${testID ?? 'confirm'}-no`}
        />
        <Button
          variant={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={onConfirm}
          testID={`${testID ?? 'confirm'}-yes`}
        />
      </Stack>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  scrim: {
    alignItems: 'center',
    backgroundColor: colors.scrim,
    flex: 1,
    justifyContent: 'center',
    padding: spacing.lg,
  },
  sheet: { flexGrow: 0, maxWidth: 420, width: '100%' },
  content: { gap: spacing.md, padding: spacing.xl },
});
