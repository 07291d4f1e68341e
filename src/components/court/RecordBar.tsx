/** Keeps the facts, the other side's case and the rulings one tap from whoever is writing. */

import { useState, type ReactElement } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { PrecedentCard } from '@components/cases/PrecedentCard';
import {
  AppText,
  Banner,
  Button,
  Icon,
  Row,
  Screen,
  ScrollBody,
  Stack,
  surfaces,
  Tappable,
  useBelowFold,
} from '@components/common';
import { Overlay } from '@components/common/Overlay';
import { Tabs } from '@components/common/Tabs';
import type { Story } from '@core/models/Case';
import type { Role } from '@core/models/Trial';
import { useWords } from '@i18n/useWords';
import { colors, spacing } from '@styles/theme';

import { caseAndSeat } from './Phrases';
import { FactSheet, OpposingSummary } from './TrialPapers';

const PARTS = [
  { id: 'facts', icon: 'document-text-outline' },
  { id: 'opposing', icon: 'swap-horizontal-outline' },
  { id: 'rulings', icon: 'library-outline' },
] as const;

type Part = (typeof PARTS)[number]['id'];

export interface RecordBarProps {
  story: Story;
  role: Role;
  /** Absent when there is nothing left to write in. */
  onCite?: (citation: string) => void;
}

function Rulings({ story, onCite }: Omit<RecordBarProps, 'role'>): ReactElement[] {
  const { t, language } = useWords();
  const shown = useBelowFold() ? story.precedents : story.precedents.slice(0, 1);
  return shown.map((precedent) => {
    const citation = `${precedent.court[language]} ${precedent.caseNumber}`;
    return (
      <Stack key={precedent.id} gap="sm">
        <PrecedentCard precedent={precedent} />
        {onCite && (
          <Button
            variant="secondary"
            icon="add"
            label={t('court.record.insert')}
            aria-label={t('court.record.insertOf', { citation })}
            onPress={() => onCite(citation)}
            testID={`cite-${precedent.id}`}
          />
        )}
      </Stack>
    );
  });
}

export function RecordBar({ story, role, onCite }: RecordBarProps): ReactElement {
  const words = useWords();
  const { t, language } = words;
  const [part, setPart] = useState<Part | null>(null);
  const parts = PARTS.map((entry) => ({ ...entry, label: t(`court.record.${entry.id}`) }));
  const close = (): void => setPart(null);
  const cite = (citation: string): void => {
    close();
    onCite?.(citation);
  };

  return (
    <View style={styles.band}>
      <Row wrap style={[surfaces.column, styles.parts]}>
        {parts.map(({ id, icon, label }) => (
          <Tappable
            key={id}
            onPress={() => {
              Keyboard.dismiss();
              setPart(id);
            }}
            style={styles.part}
            testID={`record-${id}`}
          >
            <Icon name={icon} size={16} />
            <AppText size="small" bold color={colors.navy}>
              {label}
            </AppText>
          </Tappable>
        ))}
      </Row>
      {part && (
        <Overlay label={t('court.record.title')} onClose={close}>
          <Screen
            title={t('court.record.title')}
            subtitle={caseAndSeat(words, story, role)}
            onBack={close}
            testID="record"
          >
            <Tabs tabs={parts} selected={part} onSelect={setPart} />
            <ScrollBody key={part} gap={part === 'rulings' ? 'xl' : 'lg'}>
              {part === 'facts' && (
                <>
                  <Banner icon="help-circle-outline" message={story.trial.question[language]} />
                  <FactSheet trial={story.trial} />
                </>
              )}
              {part === 'opposing' && <OpposingSummary trial={story.trial} role={role} />}
              {part === 'rulings' && <Rulings story={story} onCite={onCite && cite} />}
            </ScrollBody>
          </Screen>
        </Overlay>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  band: { backgroundColor: colors.surface, borderBottomWidth: 1, borderColor: colors.border },
  parts: { gap: 0, paddingHorizontal: spacing.lg },
  part: { alignItems: 'center', flexDirection: 'row', flexGrow: 1, gap: spacing.xs },
});
