/** Gives a route its session, the session's case, and the rulings that citations are checked in. */

import type { ReactElement, ReactNode } from 'react';

import { RulingsContext } from '@components/court/JudgeText';
import { indexRulings } from '@core/court';
import type { Story } from '@core/models/Case';
import type { TrialSession } from '@core/models/Court';
import { MissingRoute, WaitingRoute } from '@navigation/wrappers/Loaded';
import { WithStory } from '@navigation/wrappers/WithStory';
import { useLoadedStories, useSession, useSessionsLoaded } from '@state/court';

function WithRulings({ story, children }: { story: Story; children: ReactNode }): ReactElement {
  const stories = useLoadedStories();
  // This case comes last, so that a ruling which two cases share opens with this one's note.
  const all = indexRulings([...stories, story].flatMap(({ precedents }) => precedents));
  return <RulingsContext value={{ all, ofThisCase: story.precedents }}>{children}</RulingsContext>;
}

export interface Sitting {
  session: TrialSession;
  story: Story;
}

export interface WithSessionProps {
  sessionId: string;
  children: (sitting: Sitting) => ReactElement;
}

export function WithSession({ sessionId, children }: WithSessionProps): ReactElement {
  const loaded = useSessionsLoaded();
  const session = useSession(sessionId);
  if (!session) return loaded ? <MissingRoute /> : <WaitingRoute />;
  return (
    <WithStory key={sessionId} caseId={session.setupId}>
      {(story) => <WithRulings story={story}>{children({ session, story })}</WithRulings>}
    </WithStory>
  );
}
