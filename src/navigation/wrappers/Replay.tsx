/** Starts a new run part-way through a case, asking first when that would replace one in progress. */

import { CommonActions, useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { ConfirmDialog } from '@components/common/Dialog';
import { isUnderWay } from '@core/cases';
import type { Story } from '@core/models/Case';
import type { PathStep } from '@core/models/Run';
import { useWords } from '@i18n/useWords';
import { CASE_PATHS } from '@navigation/routes/CaseRoutes';
import { useCaseProgress } from '@state/CaseProgress';
import { playFrom } from '@state/Runs';

export interface ReplayProps {
  story: Story;
  children: (replay: (path: readonly PathStep[]) => void) => ReactElement;
}

export function Replay({ story, children }: ReplayProps): ReactElement {
  const { t } = useWords();
  const navigation = useNavigation();
  const underWay = isUnderWay(useCaseProgress(story.def.id));
  const [asking, setAsking] = useState<readonly PathStep[] | null>(null);

  const start = (path: readonly PathStep[]): void => {
    playFrom(story, path);
    // The case's other screens are dropped, so that replaying never deepens the stack.
    navigation.dispatch((state) => {
      const kept = state.routes
        .filter((route) => !(route.name in CASE_PATHS))
        .map(({ key, name, params }) => ({ key, name, params }));
      return CommonActions.reset({
        routes: [...kept, { name: 'CasePlay', params: { caseId: story.def.id } }],
      });
    });
  };

  return (
    <>
      {children(underWay ? setAsking : start)}
      {asking && (
        <ConfirmDialog
          title={t('cases.replace.title')}
          message={t('cases.replace.body')}
          confirmLabel={t('cases.replace.confirm')}
          onConfirm={() => start(asking)}
          onCancel={() => setAsking(null)}
        />
      )}
    </>
  );
}
