/** One case in the list. The card opens Case Play; a played case also links to its case file. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Icon, Note, Row, Stack, surfaces, Tappable } from '@components/common';
import { isFound, standingOf, tallyEndings, type Standing } from '@core/cases';
import type { CaseListing } from '@core/models/Run';
import { useWords } from '@i18n/useWords';
import { colors, radius, spacing, type Tone } from '@styles/theme';

import { Cover } from './Cover';

const TONES: Record<Standing, Tone> = {
  new: 'neutral',
  inProgress: 'turn',
  played: 'navy',
  bestFound: 'confirmed',
  complete: 'confirmed',
};

export interface CaseCardProps {
  listing: CaseListing;
  onPlay: (caseId: string) => void;
  onOpenFile: (caseId: string) => void;
}

export function CaseCard({ listing, onPlay, onOpenFile }: CaseCardProps): ReactElement {
  const { t, language } = useWords();
  const { def, progress } = listing;
  const standing = standingOf(def, progress);
  return (
    <View style={surfaces.card}>
      <Tappable onPress={() => onPlay(def.id)} testID={`case-${def.id}`}>
        <Cover listing={listing} />
        <Stack gap="xs" style={styles.words}>
          <AppText size="title" bold>
            {def.title[language]}
          </AppText>
          <Note>{def.hook[language]}</Note>
          <Row spread wrap style={styles.progress}>
            <Row wrap>
              <Row gap="xs">
                {def.endingIds.map((id) => (
                  <View key={id} style={[styles.dot, isFound(progress, id) && styles.found]} />
                ))}
              </Row>
              <Note shrink>{t('cases.found', tallyEndings([listing]))}</Note>
            </Row>
            <Badge tone={TONES[standing]} label={t(`cases.standing.${standing}`)} />
          </Row>
        </Stack>
      </Tappable>
      {progress && (
        <Tappable
          aria-label={t('caseFile.openFor', { title: def.title[language] })}
          onPress={() => onOpenFile(def.id)}
          style={styles.file}
          testID={`file-${def.id}`}
        >
          <Row>
            <Icon name="git-network-outline" size={18} />
            <Stack fill>
              <AppText size="small" bold color={colors.navy}>
                {t('caseFile.title')}
              </AppText>
            </Stack>
            <Icon name="chevron-forward" size={18} />
          </Row>
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  words: { padding: spacing.lg },
  progress: { marginTop: spacing.sm },
  dot: { backgroundColor: colors.border, borderRadius: radius.pill, height: 8, width: 8 },
  found: { backgroundColor: colors.turn },
  file: {
    borderTopColor: colors.border,
    borderTopWidth: 1,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});
