/** Where a reply is typed. Enter makes a new line and only Send sends, since there are just six. */

import type { ReactElement } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { AppText, Icon, Row, Tappable } from '@components/common';
import { FieldError, fieldStyles, TextCount } from '@components/common/TextField';
import { MAX_USER_TURNS, REPLY_LENGTH } from '@core/court/Limits';
import { useWords } from '@i18n/useWords';
import { colors, radius, spacing } from '@styles/theme';

import type { DraftInput } from './useDraftInput';

export interface ComposerProps {
  draft: DraftInput;
  repliesLeft: number;
  canSend: boolean;
  onSend: () => void;
}

// A phone's multi-line input grows with its text. A browser's has to be told to.
const GROWS: object = Platform.OS === 'web' ? { fieldSizing: 'content' } : {};

function Allowance({
  draft,
  repliesLeft,
}: Pick<ComposerProps, 'draft' | 'repliesLeft'>): ReactElement {
  const { t } = useWords();
  return (
    <Row spread wrap style={styles.allowance}>
      <Row>
        <Row gap="xs">
          {Array.from({ length: MAX_USER_TURNS }, (_, index) => (
            <View key={index} style={[styles.pip, index < repliesLeft && styles.unused]} />
          ))}
        </Row>
        <AppText size="caption" shrink color={colors.textMuted} testID="replies-left">
          {t('court.hearing.left', { count: repliesLeft })}
        </AppText>
      </Row>
      <TextCount text={draft.input.value} limit={REPLY_LENGTH.max} testID="reply-count" />
    </Row>
  );
}

export function Composer({ draft, repliesLeft, canSend, onSend }: ComposerProps): ReactElement {
  const { t } = useWords();
  const open = repliesLeft > 0;
  const ready = canSend && draft.misfit === null;
  return (
    <>
      {open && <Allowance draft={draft} repliesLeft={repliesLeft} />}
      <Row style={styles.row}>
        <TextInput
          // A new input for each reply, so that a syllable still being composed cannot come back.
          key={repliesLeft}
          multiline
          editable={open}
          aria-disabled={!open}
          aria-invalid={draft.excess !== undefined}
          aria-label={t('court.hearing.reply')}
          placeholder={t(open ? 'court.hearing.placeholder' : 'court.hearing.closed')}
          placeholderTextColor={colors.textMuted}
          style={[
            fieldStyles.box,
            fieldStyles.text,
            styles.input,
            GROWS,
            !open && styles.off,
            draft.excess !== undefined && fieldStyles.invalid,
          ]}
          testID="reply"
          {...draft.input}
        />
        {open && (
          <Tappable
            aria-label={t('court.hearing.send')}
            disabled={!ready}
            onPress={onSend}
            style={[styles.send, !ready && styles.off]}
            testID="send"
          >
            <Icon name="arrow-up" size={22} color={ready ? colors.onNavy : colors.textMuted} />
          </Tappable>
        )}
      </Row>
      {draft.excess !== undefined && <FieldError message={draft.excess} testID="reply-error" />}
    </>
  );
}

const styles = StyleSheet.create({
  allowance: { rowGap: 0 },
  pip: { backgroundColor: colors.border, borderRadius: radius.pill, height: 4, width: 12 },
  unused: { backgroundColor: colors.turn },
  row: { alignItems: 'flex-end' },
  input: {
    borderRadius: 24,
    flex: 1,
    lineHeight: 22,
    maxHeight: 136,
    paddingHorizontal: spacing.lg,
  },
  send: {
    alignItems: 'center',
    backgroundColor: colors.navy,
    borderRadius: radius.pill,
    height: 48,
    width: 48,
  },
  off: { backgroundColor: colors.track, borderColor: colors.track },
});
