/** The pieces of a hearing's chat: the filed brief, each side's bubbles, and the clerk's lines. */

import { useState, type ReactElement, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { AppText, Icon, Note, Row, Stack, surfaces, Tappable } from '@components/common';
import type { Brief } from '@core/models/Court';
import { useWords } from '@i18n/useWords';
import { colors, radius, spacing } from '@styles/theme';

import { AiBadge, AiNotice, type AiNoticeProps } from './AiLabels';
import { JudgeText } from './JudgeText';
import { DoubleRule, paper } from './Paper';

export function ClerkLine({ text }: { text: string }): ReactElement {
  return (
    <Row gap="md">
      <View style={styles.line} />
      <AppText size="caption" centered shrink color={colors.textMuted}>
        {text}
      </AppText>
      <View style={styles.line} />
    </Row>
  );
}

export function FiledBrief({ briefTitle, briefBody }: Brief): ReactElement {
  const { t } = useWords();
  const [open, setOpen] = useState(false);
  return (
    <Stack gap="md" style={[surfaces.card, paper, styles.mine, styles.brief]}>
      <Tappable aria-expanded={open} onPress={() => setOpen(!open)} testID="filed-brief">
        <Row gap="md">
          <Icon name="document-text" size={24} color={colors.ending} />
          <Stack fill>
            <AppText size="caption" bold color={colors.ending}>
              {t('court.hearing.filed')}
            </AppText>
            <AppText bold>{briefTitle}</AppText>
          </Stack>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color={colors.ending} />
        </Row>
      </Tappable>
      {open && (
        <>
          <DoubleRule />
          <AppText selectable testID="filed-body">
            {briefBody}
          </AppText>
        </>
      )}
    </Stack>
  );
}

function FromTheBench({ children, testID }: { children: ReactNode; testID: string }): ReactElement {
  const { t } = useWords();
  return (
    <Stack gap="sm" style={styles.bench} testID={testID}>
      <Row>
        <View style={styles.avatar}>
          <Icon name="hammer" size={15} color={colors.onNavyAccent} />
        </View>
        <AppText size="small" bold>
          {t('court.hearing.judge')}
        </AppText>
        <AiBadge />
      </Row>
      <View style={[surfaces.card, styles.theirs]}>{children}</View>
    </Stack>
  );
}

export function JudgeBubble({ text, ...notice }: AiNoticeProps & { text: string }): ReactElement {
  return (
    <FromTheBench testID="judge-turn">
      <JudgeText text={text} />
      <View style={styles.notice}>
        <AiNotice {...notice} />
      </View>
    </FromTheBench>
  );
}

export function WaitingBubble({ text }: { text: string }): ReactElement {
  return (
    <FromTheBench testID="judge-waiting">
      <Row gap="md" style={styles.waiting}>
        <ActivityIndicator aria-hidden color={colors.navy} />
        <Note shrink>{text}</Note>
      </Row>
    </FromTheBench>
  );
}

export function UserBubble({ text }: { text: string }): ReactElement {
  return (
    <View style={[styles.mine, styles.sent]} testID="user-turn">
      <AppText selectable color={colors.onNavy}>
        {text}
      </AppText>
    </View>
  );
}

/** A reply that was being typed when the hearing failed. */
export function UnsentBubble({ text }: { text: string }): ReactElement {
  const { t } = useWords();
  return (
    <View style={[styles.mine, styles.unsent]} testID="unsent-reply">
      <AppText size="caption" bold color={colors.textMuted}>
        {t('court.hearing.unsent')}
      </AppText>
      <AppText selectable>{text}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { backgroundColor: colors.border, flexGrow: 1, height: 1 },
  bench: { alignSelf: 'flex-start', maxWidth: '94%' },
  avatar: {
    alignItems: 'center',
    backgroundColor: colors.navy,
    borderRadius: radius.pill,
    height: 28,
    justifyContent: 'center',
    width: 28,
  },
  theirs: {
    borderTopLeftRadius: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
  },
  notice: { borderColor: colors.track, borderTopWidth: 1, marginTop: spacing.md },
  waiting: { paddingBottom: spacing.md },
  mine: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: spacing.xs,
    borderRadius: radius.lg,
    maxWidth: '86%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  brief: { width: '86%' },
  sent: { backgroundColor: colors.navy },
  unsent: { backgroundColor: colors.track },
});
