/** One stop on the case map: a scene to replay, an ending to reread, or a question mark. */

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Icon, Note, Tappable } from '@components/common';
import type { MapStop } from '@core/cases';
import type { StoryNode } from '@core/models/Case';
import { useWords } from '@i18n/useWords';
import { colors, radius, spacing } from '@styles/theme';

/** Each look has a mark or a weight of its own too, so that colour is never the only sign. */
export const STOP_LOOKS = {
  seen: {
    ink: colors.text,
    fill: { backgroundColor: colors.surface, borderColor: colors.borderStrong },
  },
  latest: { ink: colors.onNavy, fill: { backgroundColor: colors.navy, borderColor: colors.navy } },
  decisive: {
    ink: colors.onNavy,
    fill: { backgroundColor: colors.turn, borderColor: colors.turn },
  },
  ending: {
    ink: colors.ending,
    fill: { backgroundColor: colors.endingSoft, borderColor: colors.ending },
  },
} as const;

export interface MapStopBoxProps {
  stop: MapStop;
  /** Where its links go, which a screen reader cannot see. */
  leadsTo: readonly MapStop[];
  onOpen: (node: StoryNode) => void;
}

export function MapStopBox({ stop, leadsTo, onOpen }: MapStopBoxProps): ReactElement {
  const { t, language } = useWords();
  const { node, decisive, onLatestPath } = stop;
  const nameOf = (other: MapStop): string =>
    other.node?.title[language] ?? t('caseFile.map.unseen');
  if (!node) {
    return (
      <View
        accessible
        role="img"
        aria-label={nameOf(stop)}
        style={[styles.box, styles.unseen]}
        testID="map-unseen"
      >
        <Note bold>?</Note>
      </View>
    );
  }

  const ended = node.endingId !== null;
  const { ink, fill } =
    STOP_LOOKS[ended ? 'ending' : decisive ? 'decisive' : onLatestPath ? 'latest' : 'seen'];
  const caption = [ended && `${node.bestRank} ·`, nameOf(stop)].filter(Boolean).join(' ');
  const spoken = [
    caption,
    ended && t('caseFile.map.ending'),
    decisive && t('cases.ending.decisive'),
    onLatestPath && t('caseFile.map.latest'),
    !ended && t('caseFile.map.leadsTo', { titles: leadsTo.map(nameOf).join(', ') }),
  ];
  return (
    <Tappable
      aria-label={spoken.filter(Boolean).join('. ')}
      onPress={() => onOpen(node)}
      style={[styles.box, fill]}
      testID={`map-${node.id}`}
    >
      <AppText size="caption" bold={onLatestPath} centered color={ink} style={styles.caption}>
        {decisive && (
          <>
            <Icon name="refresh" size={12} color={ink} />{' '}
          </>
        )}
        {caption}
      </AppText>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    borderRadius: radius.md,
    borderWidth: 1,
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
  },
  unseen: { backgroundColor: colors.track, borderColor: colors.track },
  caption: { alignSelf: 'stretch' },
});
