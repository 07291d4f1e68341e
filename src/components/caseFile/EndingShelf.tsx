/** A case's endings by rank: found ones to reread or compare, the others as a hint. */

import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { OutcomeBadge } from '@components/cases/EndingHero';
import {
  AppText,
  Badge,
  Card,
  Heading,
  Icon,
  Note,
  Row,
  ScrollBody,
  Tappable,
  TextButton,
} from '@components/common';
import type { FinishedRun } from '@core/cases';
import type { Ending, Story } from '@core/models/Case';
import { useWords } from '@i18n/useWords';
import { colors, spacing } from '@styles/theme';

import { EndingComparison } from './EndingComparison';

export interface EndingShelfProps {
  story: Story;
  finished: readonly FinishedRun[];
  onOpen: (endingId: string) => void;
}

function Unfound({ ending, total }: { ending: Ending; total: number }): ReactElement {
  const { t, language } = useWords();
  return (
    <Card style={styles.unfound} testID="ending-unfound">
      <Badge
        tone="neutral"
        icon="lock-closed"
        label={`${t('caseFile.endings.unfound')} · ${t('cases.ending.rank', { rank: ending.rank, total })}`}
      />
      <Note>{ending.hint[language]}</Note>
    </Card>
  );
}

export function EndingShelf({ story, finished, onOpen }: EndingShelfProps): ReactElement {
  const { t, language } = useWords();
  const [picked, setPicked] = useState<readonly Ending[]>([]);
  const comparable = finished.flatMap(({ ending, trail }) => (trail ? [{ ending, trail }] : []));
  const [left, right] = comparable.filter(({ ending }) => picked.includes(ending));

  return (
    <ScrollBody gap="md">
      <Note>
        {t(comparable.length > 1 ? 'caseFile.endings.pickTwo' : 'caseFile.endings.findTwo')}
      </Note>
      {story.endings.map((ending) => {
        const run = finished.find((each) => each.ending === ending);
        if (!run) return <Unfound key={ending.id} ending={ending} total={story.endings.length} />;
        const checked = picked.includes(ending);
        const title = ending.title[language];
        return (
          <Card key={ending.id} style={styles.found} testID="ending-found">
            <OutcomeBadge def={story.def} ending={ending} />
            <Heading>{title}</Heading>
            <Note>{run.trail ? ending.lesson[language] : t('caseFile.endings.notComparable')}</Note>
            <Row spread wrap>
              <TextButton
                icon="book-outline"
                label={t('caseFile.endings.open')}
                aria-label={`${t('caseFile.endings.open')}: ${title}`}
                onPress={() => onOpen(ending.id)}
                testID={`reopen-${ending.id}`}
              />
              {run.trail && comparable.length > 1 && (
                <Tappable
                  role="checkbox"
                  aria-checked={checked}
                  aria-label={`${t('caseFile.endings.pick')}: ${title}`}
                  onPress={() => setPicked(checked ? [] : [...picked, ending])}
                  testID={`compare-${ending.id}`}
                >
                  <Row gap="xs">
                    <Icon name={checked ? 'checkbox' : 'square-outline'} size={22} />
                    <AppText size="small" bold color={colors.navy}>
                      {t('caseFile.endings.pick')}
                    </AppText>
                  </Row>
                </Tappable>
              )}
            </Row>
          </Card>
        );
      })}
      {left && right && (
        <EndingComparison def={story.def} runs={[left, right]} onClose={() => setPicked([])} />
      )}
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  found: { paddingBottom: spacing.xs },
  unfound: {
    backgroundColor: colors.background,
    borderColor: colors.borderStrong,
    borderStyle: 'dashed',
  },
});
