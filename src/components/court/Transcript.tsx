/** The hearing so far. While it is live, each new entry is brought into view from its first line. */

import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, ScrollView, View, type LayoutChangeEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { bodyColumn, Stack, useBelowFold } from '@components/common';
import { keyboardScroll } from '@components/common/KeyboardPress';
import type { Brief, Turn } from '@core/models/Court';
import { useWords } from '@i18n/useWords';
import { spacing } from '@styles/theme';

import type { ReportDesk } from './AiLabels';
import { ClerkLine, FiledBrief, JudgeBubble, UserBubble } from './Bubbles';

export interface TranscriptProps extends Brief {
  sessionId: string;
  turns: readonly Turn[];
  desk: ReportDesk;
  /** Opens at the latest entry and follows new ones. Otherwise it is read from the top. */
  live: boolean;
  /** What comes after the last turn, under a name that changes when it does. */
  tail: { name: string; content: ReactNode } | null;
}

const TURNS_IN_FIRST_FRAME = 2;
const SMALLEST_KEYBOARD = 150;

export function Transcript({
  sessionId,
  briefTitle,
  briefBody,
  turns,
  desk,
  live,
  tail,
}: TranscriptProps): ReactElement {
  const { t } = useWords();
  const still = useReducedMotion();
  const whole = useBelowFold() || turns.length <= TURNS_IN_FIRST_FRAME;
  const scroller = useRef<ScrollView>(null);
  const followed = useRef<string | null>(null);
  const height = useRef(0);

  const newest = `${turns.length}${tail?.name ?? ''}`;
  const follow = ({ nativeEvent }: LayoutChangeEvent): void => {
    if (!live || followed.current === newest) return;
    const animated = !still && followed.current !== null;
    const y = nativeEvent.layout.y - spacing.lg;
    followed.current = newest;
    // A frame later, when the scroll view has grown to hold the entry.
    requestAnimationFrame(() => scroller.current?.scrollTo({ y, animated }));
  };

  // The keyboard takes room from below, where the judge's question is.
  const keepEndInView = ({ nativeEvent }: LayoutChangeEvent): void => {
    const lost = height.current - nativeEvent.layout.height;
    height.current = nativeEvent.layout.height;
    if (live && lost > SMALLEST_KEYBOARD) scroller.current?.scrollToEnd({ animated: false });
  };

  const last = turns.at(-1);
  const spoken = live && last?.speaker === 'judge' && `${t('court.ai.notice')} ${last.text}`;
  useEffect(() => {
    if (spoken) AccessibilityInfo.announceForAccessibility(spoken);
  }, [spoken]);

  return (
    <ScrollView
      ref={scroller}
      onLayout={keepEndInView}
      keyboardShouldPersistTaps="handled"
      {...keyboardScroll}
    >
      <Stack role="log" gap="lg" style={bodyColumn}>
        <FiledBrief briefTitle={briefTitle} briefBody={briefBody} />
        <ClerkLine text={t('court.hearing.opened')} />
        {(whole ? turns : turns.slice(0, TURNS_IN_FIRST_FRAME)).map((turn, index) => (
          <View key={index} onLayout={turn === last && !tail ? follow : undefined}>
            {turn.speaker === 'judge' ? (
              <JudgeBubble text={turn.text} sessionId={sessionId} turnIndex={index} desk={desk} />
            ) : (
              <UserBubble text={turn.text} />
            )}
          </View>
        ))}
        {whole && tail && (
          <Stack key={newest} gap="lg" onLayout={follow}>
            {tail.content}
          </Stack>
        )}
      </Stack>
    </ScrollView>
  );
}
