/** The days left, in red once they are few or gone. */

import type { ReactElement } from 'react';

import { AppText, Badge, type IconName } from '@components/common';
import type { Standing } from '@core/models/Deadline';
import { useWords } from '@i18n/useWords';
import { colors, type Tone } from '@styles/theme';

import { standingPhrase } from './Phrases';

export function countdownLook(standing: Standing | undefined): { tone: Tone; icon: IconName } {
  return {
    tone: standing?.urgent ? 'danger' : 'navy',
    icon: standing?.state === 'elapsed' ? 'alert-circle-outline' : 'time-outline',
  };
}

export function CountdownBadge({ standing }: { standing: Standing | undefined }): ReactElement {
  const words = useWords();
  return (
    <Badge
      {...countdownLook(standing)}
      label={standingPhrase(words, standing)}
      testID="countdown-badge"
    />
  );
}

/** Inline text for Home's entry. No standing means that nothing is open. */
export function NextDeadlineLine({ standing }: { standing: Standing | undefined }): ReactElement {
  const words = useWords();
  if (!standing) return <>{words.t('home.deadlinesHint')}</>;
  return (
    <>
      {words.t('deadlines.next')}
      <AppText
        size="small"
        bold
        color={standing.urgent ? colors.danger : colors.navy}
        testID="nearest-deadline"
      >
        {standingPhrase(words, standing)}
      </AppText>
    </>
  );
}
