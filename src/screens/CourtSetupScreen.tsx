/** The court's docket: pick a case and a seat, read the papers, and start a brief. */

import type { ReactElement } from 'react';

import {
  Banner,
  Button,
  EmptyState,
  Options,
  Referral,
  Screen,
  ScrollBody,
  useBelowFold,
} from '@components/common';
import { Section } from '@components/common/Section';
import { SelectField } from '@components/common/SelectField';
import type { ReportDesk } from '@components/court/AiLabels';
import { Docket } from '@components/court/Docket';
import { seatName } from '@components/court/Phrases';
import { ScoreTrend } from '@components/court/ScoreTrend';
import { FactSheet, OpposingSummary } from '@components/court/TrialPapers';
import { atSeat, isOver, scoreTrend } from '@core/court';
import type { TrialSession } from '@core/models/Court';
import type { CaseListing } from '@core/models/Run';
import type { Role, TrialSetup } from '@core/models/Trial';
import { useWords } from '@i18n/useWords';

export interface CourtSetupScreenProps {
  /** The cases that have a trial. */
  listings: readonly CaseListing[];
  trial: TrialSetup;
  role: Role;
  hearings: readonly TrialSession[];
  desk: ReportDesk;
  onPickCase: (caseId: string) => void;
  onPickRole: (role: Role) => void;
  onWrite: () => void;
  onOpen: (session: TrialSession) => void;
  onOpenHistory: () => void;
  onBack: () => void;
}

export function CourtSetupScreen({
  listings,
  trial,
  role,
  hearings,
  desk,
  onPickCase,
  onPickRole,
  onWrite,
  onOpen,
  onOpenHistory,
  onBack,
}: CourtSetupScreenProps): ReactElement {
  const words = useWords();
  const { t, language } = words;
  const belowFold = useBelowFold();
  const place = listings.findIndex(({ def }) => def.id === trial.caseId);
  const listing = listings[place];
  const seat = { setupId: trial.id, role };
  const unfinished = atSeat(hearings, seat).filter((session) => !isOver(session));
  const draft = unfinished.find(({ status }) => status === 'drafting');
  const underWay = unfinished.find(({ status }) => status !== 'drafting');
  const trend = scoreTrend(hearings, seat);

  return (
    <Screen
      title={t('court.title')}
      onBack={onBack}
      action={{ label: t('court.history.title'), onPress: onOpenHistory, testID: 'open-history' }}
      footer={
        <Button
          icon="create-outline"
          label={t(draft ? 'court.setup.continue' : 'court.setup.write')}
          onPress={draft ? () => onOpen(draft) : onWrite}
          testID="write-brief"
        />
      }
      testID="court-setup-screen"
    >
      <ScrollBody>
        <SelectField
          label={t('court.setup.case')}
          placeholder={t('court.history.start')}
          options={listings.map(({ def }) => ({
            value: def.id,
            label: def.title[language],
            detail: def.hook[language],
          }))}
          value={trial.caseId}
          onChange={onPickCase}
          testID="court-case"
        />
        {listing && <Docket listing={listing} trial={trial} number={place + 1} />}
        <Section title={t('court.setup.seat')}>
          <Options
            inline
            label={t('court.setup.seat')}
            options={trial.roles.map((value) => ({
              value,
              label: seatName(words, trial.kind, value),
              detail: trial.parties[value][language],
            }))}
            value={role}
            onChange={onPickRole}
            testID="seat"
          />
        </Section>
        {underWay && (
          <Banner
            tone="turn"
            icon="chatbubbles-outline"
            message={t('court.setup.underWay')}
            action={{
              label: t('court.setup.resume'),
              onPress: () => onOpen(underWay),
              testID: 'resume-hearing',
            }}
          />
        )}
        {belowFold && (
          <>
            {trend.length > 0 && <ScoreTrend trend={trend} desk={desk} onOpen={onOpen} />}
            <FactSheet trial={trial} />
            <OpposingSummary trial={trial} role={role} />
            <Referral notice={t('court.notice')} />
          </>
        )}
      </ScrollBody>
    </Screen>
  );
}

export interface CourtClosedScreenProps {
  /** Absent when there are no past hearings to read. */
  onOpenHistory?: () => void;
  onBack: () => void;
}

/** What Setup shows in a build that has no server. */
export function CourtClosedScreen({ onOpenHistory, onBack }: CourtClosedScreenProps): ReactElement {
  const { t } = useWords();
  return (
    <Screen title={t('court.title')} onBack={onBack}>
      <ScrollBody>
        <EmptyState
          icon="business-outline"
          title={t('court.setup.notSetUp')}
          body={t('court.setup.notSetUpBody')}
          action={
            onOpenHistory
              ? { label: t('court.history.title'), onPress: onOpenHistory }
              : { label: t('common.back'), onPress: onBack }
          }
          testID="court-not-set-up"
        />
      </ScrollBody>
    </Screen>
  );
}
