/** A chat exhibit, drawn like a messenger. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Heading, Icon, Row, Stack } from '@components/common';
import type { ChatExhibit, ChatMessage } from '@core/models/Exhibit';
import { useWords } from '@i18n/useWords';
import { colors, radius, spacing } from '@styles/theme';

function Message({
  message,
  previous,
}: {
  message: ChatMessage;
  previous?: ChatMessage;
}): ReactElement {
  const { t, language } = useWords();
  const { side, sender, time, text } = message;
  if (side === 'system') {
    return (
      <AppText size="caption" centered color={colors.textMuted} style={styles.system}>
        {text[language]}
      </AppText>
    );
  }

  const mine = side === 'me';
  const name = sender?.[language] ?? (mine ? t('cases.play.me') : undefined);
  const sameSpeaker = previous?.side === side && previous.sender?.[language] === sender?.[language];
  return (
    <Stack gap="xs" style={mine ? styles.right : styles.left}>
      {name !== undefined && !sameSpeaker && (
        <AppText size="caption" color={colors.textMuted}>
          {name}
        </AppText>
      )}
      <Row gap="xs" style={[styles.line, mine && styles.reversed]}>
        <Stack style={[styles.bubble, mine ? styles.mine : styles.theirs]}>
          <AppText size="small">{text[language]}</AppText>
        </Stack>
        {time !== undefined && (
          <AppText size="caption" color={colors.textMuted} style={styles.time}>
            {time}
          </AppText>
        )}
      </Row>
    </Stack>
  );
}

export function ChatThread({ chat }: { chat: ChatExhibit }): ReactElement {
  const { language } = useWords();
  return (
    <Stack style={styles.thread} testID="exhibit">
      <Row style={styles.titleBar}>
        <Icon name="chatbubbles-outline" size={16} />
        <Heading level={3} size="small" shrink>
          {chat.title[language]}
        </Heading>
      </Row>
      <Stack gap="sm" style={styles.messages}>
        {chat.messages.map((message, index) => (
          <Message key={index} message={message} previous={chat.messages[index - 1]} />
        ))}
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  thread: {
    backgroundColor: colors.chat,
    borderColor: colors.border,
    borderRadius: radius.md,
    borderWidth: 1,
    overflow: 'hidden',
  },
  titleBar: {
    backgroundColor: colors.surface,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  messages: { padding: spacing.md },
  left: { alignItems: 'flex-start', paddingRight: spacing.lg },
  right: { alignItems: 'flex-end', paddingLeft: spacing.lg },
  line: { alignItems: 'flex-end' },
  reversed: { flexDirection: 'row-reverse' },
  bubble: {
    borderRadius: radius.md,
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
  },
  mine: { backgroundColor: colors.chatMine, borderTopRightRadius: spacing.xs },
  theirs: { backgroundColor: colors.surface, borderTopLeftRadius: spacing.xs },
  time: { flexShrink: 0 },
  system: { paddingVertical: spacing.xs },
});
