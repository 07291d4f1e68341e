/** Connects Case Play, the Ending and the case file to state and to each other. */

import type { ReactElement } from 'react';

import { finishedRuns, followPath } from '@core/cases';
import type { Story } from '@core/models/Case';
import type { PathStep } from '@core/models/Run';
import type { RouteProps } from '@navigation/types';
import { CaseFileScreen } from '@screens/CaseFileScreen';
import { CasePlayScreen } from '@screens/CasePlayScreen';
import { EndingScreen } from '@screens/EndingScreen';
import { useAdActive } from '@state/AdActive';
import { viewEnding } from '@state/Ads';
import { useCaseProgress } from '@state/CaseProgress';
import { choose, playFrom, runToPlay } from '@state/Runs';
import { useServices } from '@state/Services';

import { MissingRoute, WaitingRoute } from './Loaded';
import { Replay } from './Replay';
import { WithStory } from './WithStory';

function Play({ story, navigation }: RouteProps<'CasePlay'> & { story: Story }): ReactElement {
  const caseId = story.def.id;
  const { adSlot } = useServices();
  const progress = useCaseProgress(caseId);
  const run = runToPlay(story, progress);

  const commit = (step: PathStep): void => {
    const taken = choose(story, step);
    if (!taken || taken.run.endingId === null) return;
    navigation.replace('Ending', { caseId, endingId: taken.run.endingId });
    void viewEnding(adSlot, taken.saved);
  };

  return (
    <CasePlayScreen
      story={story}
      trail={followPath(story, run.path)}
      revised={run.id === progress?.run.id && run !== progress.run}
      onChoose={commit}
      onRestart={() => playFrom(story, [])}
      onBack={navigation.goBack}
    />
  );
}

export function CasePlayWrapper(props: RouteProps<'CasePlay'>): ReactElement {
  return (
    <WithStory caseId={props.route.params.caseId}>
      {(story) => <Play story={story} {...props} />}
    </WithStory>
  );
}

export function EndingWrapper({ navigation, route }: RouteProps<'Ending'>): ReactElement {
  const { caseId, endingId, closeId } = route.params;
  const progress = useCaseProgress(caseId);
  const behindAd = useAdActive() && navigation.isFocused();
  if (behindAd) return <WaitingRoute />;

  return (
    <WithStory caseId={caseId}>
      {(story) => {
        const runs = finishedRuns(story, progress, closeId);
        const finished = runs.find(({ ending }) => ending.id === endingId);
        if (!finished) return <MissingRoute />;
        return (
          <Replay story={story}>
            {(replay) => (
              <EndingScreen
                story={story}
                finished={finished}
                endingsFound={runs.map(({ ending }) => ending)}
                onReplay={replay}
                onOpenFile={() => navigation.navigate('CaseFile', { caseId }, { pop: true })}
                onOpenCourt={() => navigation.navigate('CourtSetup', { caseId })}
                onOpenList={() => navigation.popTo('CaseList')}
                onBack={navigation.goBack}
              />
            )}
          </Replay>
        );
      }}
    </WithStory>
  );
}

export function CaseFileWrapper({ navigation, route }: RouteProps<'CaseFile'>): ReactElement {
  const { caseId } = route.params;
  const progress = useCaseProgress(caseId);
  return (
    <WithStory caseId={caseId}>
      {(story) => (
        <Replay story={story}>
          {(replay) => (
            <CaseFileScreen
              story={story}
              progress={progress}
              onReplay={replay}
              onOpenEnding={(endingId, closeId) =>
                navigation.navigate('Ending', { caseId, endingId, closeId })
              }
              onBack={navigation.goBack}
            />
          )}
        </Replay>
      )}
    </WithStory>
  );
}
