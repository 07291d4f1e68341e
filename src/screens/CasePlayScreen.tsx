/** One scene of a run: the meters, what just happened, the scene, its exhibit and four choices. */

import { useDeferredValue, useLayoutEffect, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, type ScrollView } from 'react-native';

import { Arrival } from '@components/cases/Arrival';
import { ChoiceList, type ChoiceListProps } from '@components/cases/ChoiceList';
import { ChoiceResult } from '@components/cases/ChoiceResult';
import { ExhibitView } from '@components/cases/ExhibitView';
import { MeterBar } from '@components/cases/MeterBar';
import { dayPhrase } from '@components/cases/Phrases';
import { Prose } from '@components/cases/Prose';
import {
  Badge,
  Banner,
  Heading,
  Screen,
  ScrollBody,
  Stack,
  useBelowFold,
} from '@components/common';
import { ConfirmDialog } from '@components/common/Dialog';
import type { Trail } from '@core/cases';
import type { Story } from '@core/models/Case';
import type { PathStep } from '@core/models/Run';
import { useWords } from '@i18n/useWords';

export interface CasePlayScreenProps {
  story: Story;
  trail: Trail;
  /** The case has changed since the run was saved. */
  revised: boolean;
  onChoose: (step: PathStep) => void;
  onRestart: () => void;
  onBack: () => void;
}

function Decision({ scene, onChoose }: ChoiceListProps): ReactElement {
  const { t } = useWords();
  return (
    <Stack gap="md">
      {scene.exhibit && <ExhibitView exhibit={scene.exhibit} />}
      {scene.aiDrafted && <Badge tone="ai" label={t('cases.aiScene')} />}
      <ChoiceList scene={scene} onChoose={onChoose} />
    </Stack>
  );
}

export function CasePlayScreen({
  story,
  trail,
  revised,
  onChoose,
  onRestart,
  onBack,
}: CasePlayScreenProps): ReactElement {
  const words = useWords();
  const { t, language } = words;
  const [restarting, setRestarting] = useState(false);
  const { node: scene } = trail;
  const lastChoice = trail.steps.at(-1)?.choice;
  const day = dayPhrase(words, trail.meters);

  // A new scene's words are drawn first. Its meters, exhibit and choices follow in the next frames.
  const settled = useDeferredValue(trail);
  const belowFold = useBelowFold();

  const body = useRef<ScrollView>(null);
  useLayoutEffect(() => body.current?.scrollTo({ y: 0, animated: false }), [scene]);

  return (
    <Screen
      title={day}
      subtitle={story.def.title[language]}
      onBack={onBack}
      action={{
        label: t('cases.play.restart'),
        onPress: () => setRestarting(true),
        testID: 'restart',
      }}
      testID="play-screen"
    >
      <MeterBar story={story} trail={settled} />
      <ScrollBody ref={body} gap="md">
        {revised && <Banner message={t('cases.play.updated')} testID="story-revised" />}
        {!lastChoice && story.def.contentNote && (
          <Banner tone="ending" message={story.def.contentNote[language]} />
        )}
        <Arrival announcement={`${day}. ${scene.title[language]}`}>
          {lastChoice && <ChoiceResult choice={lastChoice} />}
          <Heading size="title" testID="scene-title">
            {scene.title[language]}
          </Heading>
          <Prose text={scene.text[language]} testID="scene-text" />
        </Arrival>
        {belowFold && (
          <Stack style={settled.node !== scene && styles.stale}>
            <Decision scene={settled.node} onChoose={onChoose} />
          </Stack>
        )}
      </ScrollBody>
      {restarting && (
        <ConfirmDialog
          destructive
          title={t('cases.play.restartTitle')}
          message={t('cases.play.restartBody')}
          confirmLabel={t('cases.play.restart')}
          onConfirm={() => {
            setRestarting(false);
            onRestart();
          }}
          onCancel={() => setRestarting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ stale: { display: 'none' } });
