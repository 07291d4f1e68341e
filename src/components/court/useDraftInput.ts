/** Ties a text input to a saved draft: its length error, a paste too long to keep, and citing. */

import { useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';

import { fitsDraft, insertWords, misfitOf, type DraftField, type Misfit } from '@core/court';
import { BRIEF_BODY_LENGTH, BRIEF_TITLE_LENGTH, REPLY_LENGTH } from '@core/court/Limits';
import type { TrialSession } from '@core/models/Court';
import { useWords } from '@i18n/useWords';

import { misfitPhrase } from './Phrases';

const LIMITS = {
  briefTitle: BRIEF_TITLE_LENGTH,
  briefBody: BRIEF_BODY_LENGTH,
  replyDraft: REPLY_LENGTH,
};

export type WriteDraft = (field: DraftField, text: string) => void;

export interface DraftInput {
  input: { value: string } & Pick<TextInputProps, 'onChangeText' | 'onSelectionChange' | 'onBlur'>;
  misfit: Misfit | null;
  /** Says that there is too much. Too little is no error while someone is still writing. */
  excess: string | undefined;
  /** Puts words where the caret last was. */
  insert: (words: string) => void;
}

export function useDraftInput(
  session: TrialSession,
  field: DraftField,
  onWrite: WriteDraft
): DraftInput {
  const words = useWords();
  const caret = useRef(Infinity);
  const [refusedAt, setRefusedAt] = useState<string | null>(null);
  const value = session[field];
  const misfit = misfitOf(value, LIMITS[field]);
  const tooLong = misfit?.kind === 'long' ? misfitPhrase(words, misfit) : undefined;

  const write = (text: string): void => {
    setRefusedAt(fitsDraft(field, text) ? null : value);
    onWrite(field, text);
  };

  return {
    input: {
      value,
      onChangeText: write,
      onSelectionChange: ({ nativeEvent }) => {
        caret.current = nativeEvent.selection.end;
      },
      // A browser reports no selection change for composed text, but its input knows the caret.
      onBlur: ({ target }) => {
        caret.current = (target as { selectionEnd?: number }).selectionEnd ?? caret.current;
      },
    },
    misfit,
    excess: refusedAt === value ? words.t('court.length.refused') : tooLong,
    insert: (added) => {
      const inserted = insertWords(value, caret.current, added);
      caret.current = inserted.caret;
      write(inserted.text);
    },
  };
}
