/** A finished run: how it closed, where it turned, what the Supreme Court said, and the whole path. */

import type { ReactElement } from 'react';

import { Arrival } from '@components/cases/Arrival';
import { EndingHero } from '@components/cases/EndingHero';
import { EndingStory } from '@components/cases/EndingStory';
import { PathTaken } from '@components/cases/PathTaken';
import { PrecedentCard } from '@components/cases/PrecedentCard';
import { SoundMoveCard, TurningPointCard } from '@components/cases/TurningPointCard';
import {
  Banner,
  Button,
  Note,
  Referral,
  Screen,
  ScrollBody,
  useBelowFold,
} from '@components/common';
import { Section } from '@components/common/Section';
import {
  decisivePoints,
  precedentsOf,
  soundMoves,
  turningPoints,
  type FinishedRun,
  type TrailStep,
} from '@core/cases';
import type { Ending, Story } from '@core/models/Case';
import type { PathStep } from '@core/models/Run';
import { useWords } from '@i18n/useWords';

const SOUND_MOVES_SHOWN = 3;

export interface EndingScreenProps {
  story: Story;
  finished: FinishedRun;
  endingsFound: readonly Ending[];
  /** Takes the steps that the new run keeps. */
  onReplay: (path: readonly PathStep[]) => void;
  onOpenFile: () => void;
  onOpenCourt: () => void;
  onOpenList: () => void;
  onBack: () => void;
}

function Review({
  story,
  finished,
  endingsFound,
  onReplay,
  onOpenFile,
  onOpenCourt,
  onOpenList,
}: EndingScreenProps): ReactElement {
  const { t, language } = useWords();
  const { ending, path, trail } = finished;
  const points = trail ? turningPoints(story, trail) : [];
  const replayFrom = (step: TrailStep): void => onReplay(path.slice(0, step.index));
  return (
    <>
      {story.def.rankNote && <Banner message={story.def.rankNote[language]} testID="rank-note" />}
      {points.length > 0 && (
        <Section large title={t('cases.ending.turned')}>
          {decisivePoints(points).map((point) => (
            <TurningPointCard
              key={point.index}
              point={point}
              endingsFound={endingsFound}
              onReplay={replayFrom}
            />
          ))}
        </Section>
      )}
      {trail && points.length === 0 && (
        <Section large title={t('cases.ending.gotRight')}>
          {soundMoves(story, trail)
            .slice(0, SOUND_MOVES_SHOWN)
            .sort((a, b) => a.index - b.index)
            .map((step) => (
              <SoundMoveCard key={step.index} step={step} />
            ))}
        </Section>
      )}
      <Section large title={t('cases.ending.rulings')}>
        {precedentsOf(story, [ending]).map((precedent) => (
          <PrecedentCard key={precedent.id} precedent={precedent} />
        ))}
      </Section>
      {trail && (
        <Section large title={t('cases.ending.path')}>
          <Note>{t('cases.ending.pathHint')}</Note>
          <PathTaken steps={trail.steps} points={points} onReplay={replayFrom} />
        </Section>
      )}
      <Section large title={t('cases.ending.next')}>
        <Button
          variant={points.length > 0 ? 'secondary' : 'primary'}
          icon="git-network-outline"
          label={t('caseFile.open')}
          onPress={onOpenFile}
          testID="open-case-file"
        />
        {story.def.trialSetupId !== null && (
          <Button
            variant="secondary"
            icon="business-outline"
            label={t('cases.ending.toCourt')}
            onPress={onOpenCourt}
            testID="to-court"
          />
        )}
        <Button
          variant="secondary"
          icon="play-back-outline"
          label={t('cases.ending.again')}
          onPress={() => onReplay([])}
          testID="play-again"
        />
        <Button
          variant="quiet"
          label={t('cases.ending.toList')}
          onPress={onOpenList}
          testID="to-cases"
        />
      </Section>
      <Referral notice={t('home.footer')} />
    </>
  );
}

export function EndingScreen(props: EndingScreenProps): ReactElement {
  const { t, language } = useWords();
  const {
    story: { def },
    finished,
    onOpenFile,
    onBack,
  } = props;
  const belowFold = useBelowFold();
  return (
    <Screen
      title={t('cases.ending.title')}
      subtitle={def.title[language]}
      onBack={onBack}
      action={{ label: t('caseFile.title'), onPress: onOpenFile }}
      testID="ending-screen"
    >
      <ScrollBody
        gap="xl"
        hero={
          <Arrival announcement={`${t('cases.ending.title')}. ${finished.ending.title[language]}`}>
            <EndingHero def={def} finished={finished} />
          </Arrival>
        }
      >
        {!finished.trail && <Banner message={t('cases.ending.pathLost')} testID="story-revised" />}
        <EndingStory def={def} finished={finished} />
        {belowFold && <Review {...props} />}
      </ScrollBody>
    </Screen>
  );
}
