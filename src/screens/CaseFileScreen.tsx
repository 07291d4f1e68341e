/** What a learner has gathered in one case: its map, endings, rulings and checklist. */

import { useState, type ReactElement } from 'react';

import { Checklist } from '@components/caseFile/Checklist';
import { EndingShelf } from '@components/caseFile/EndingShelf';
import { MapView } from '@components/caseFile/MapView';
import { RulingShelf } from '@components/caseFile/RulingShelf';
import { AppText, Screen, Stack } from '@components/common';
import { NoticeDialog } from '@components/common/Dialog';
import { Tabs } from '@components/common/Tabs';
import { finishedRuns, mapOf, pathTakenTo } from '@core/cases';
import type { Story, StoryNode } from '@core/models/Case';
import type { CaseProgress, PathStep } from '@core/models/Run';
import { useWords } from '@i18n/useWords';

const TABS = ['map', 'endings', 'rulings', 'checklist'] as const;

export interface CaseFileScreenProps {
  story: Story;
  progress: CaseProgress | undefined;
  onReplay: (path: readonly PathStep[]) => void;
  onOpenEnding: (endingId: string, closeId?: string) => void;
  onBack: () => void;
}

export function CaseFileScreen({
  story,
  progress,
  onReplay,
  onOpenEnding,
  onBack,
}: CaseFileScreenProps): ReactElement {
  const { t, language } = useWords();
  const [tab, setTab] = useState<(typeof TABS)[number]>('map');
  const [pathLost, setPathLost] = useState(false);
  const finished = finishedRuns(story, progress);

  const openStop = (node: StoryNode): void => {
    if (node.endingId !== null) return onOpenEnding(node.endingId, node.id);
    const path = pathTakenTo(story, progress, node.id);
    return path ? onReplay(path) : setPathLost(true);
  };

  return (
    <Screen
      title={t('caseFile.title')}
      subtitle={story.def.title[language]}
      onBack={onBack}
      testID="file-screen"
    >
      <Tabs
        tabs={TABS.map((id) => ({ id, label: t(`caseFile.tabs.${id}`) }))}
        selected={tab}
        onSelect={setTab}
      />
      <Stack role="tabpanel" aria-label={t(`caseFile.tabs.${tab}`)} fill>
        {tab === 'map' && <MapView map={mapOf(story, progress)} onOpen={openStop} />}
        {tab === 'endings' && (
          <EndingShelf story={story} finished={finished} onOpen={onOpenEnding} />
        )}
        {tab === 'rulings' && <RulingShelf story={story} finished={finished} />}
        {tab === 'checklist' && <Checklist def={story.def} />}
      </Stack>
      {pathLost && (
        <NoticeDialog
          title={t('caseFile.map.pathLostTitle')}
          onClose={() => setPathLost(false)}
          testID="path-lost"
        >
          <AppText>{t('caseFile.map.pathLost')}</AppText>
        </NoticeDialog>
      )}
    </Screen>
  );
}
