/** The case's graph as far as it has been explored. A screen reader gets it as a list. */

import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';

import { AppText, Icon, Note, Row, Stack, surfaces, useBelowFold } from '@components/common';
import type { CaseMap } from '@core/cases';
import type { StoryNode } from '@core/models/Case';
import { useWords } from '@i18n/useWords';
import { colors, layout, spacing } from '@styles/theme';

import { layOutMap, type PlacedStop } from './MapLayout';
import { MapLines } from './MapLines';
import { MapStopBox, STOP_LOOKS } from './MapStopBox';

function boxOf({ x, y, width, height }: PlacedStop): ViewStyle {
  return { left: x - width / 2, top: y - height / 2, width, minHeight: height };
}

export interface MapViewProps {
  map: CaseMap;
  onOpen: (node: StoryNode) => void;
}

function Legend({ map }: { map: CaseMap }): ReactElement {
  const { t } = useWords();
  const keys = [
    ['latest', t('caseFile.map.latest')],
    ['decisive', t('cases.ending.decisive')],
    ['ending', t('caseFile.map.ending')],
  ] as const;
  return (
    <Stack gap="sm" style={[surfaces.column, styles.legend]}>
      <Note centered testID="map-summary">
        {t('caseFile.map.summary', { seen: map.scenesSeen, total: map.scenes })}
      </Note>
      <Row gap="md" wrap style={styles.centred}>
        {keys.map(([look, label]) => (
          <Row key={look} gap="xs">
            <View style={[styles.swatch, STOP_LOOKS[look].fill]}>
              {look === 'decisive' && <Icon name="refresh" size={12} color={colors.onNavy} />}
            </View>
            <AppText size="caption" shrink color={colors.textMuted}>
              {label}
            </AppText>
          </Row>
        ))}
      </Row>
    </Stack>
  );
}

export function MapView({ map, onOpen }: MapViewProps): ReactElement {
  const { t } = useWords();
  const window = useWindowDimensions();
  const belowFold = useBelowFold();
  const placed = layOutMap(map, Math.min(window.width, layout.column), window.fontScale);
  const { width, height, stops } = placed;
  const drawn = belowFold ? stops : stops.filter(({ y }) => y < window.height);

  return (
    <ScrollView>
      <Legend map={map} />
      <View style={[styles.map, { width, height }]} testID="case-map">
        <MapLines placed={placed} links={map.links} />
        <View role="list" aria-label={t('caseFile.tabs.map')} style={StyleSheet.absoluteFill}>
          {drawn.map((stop) => (
            <View key={stop.id} role="listitem" style={[styles.stop, boxOf(stop)]}>
              <MapStopBox
                stop={stop}
                leadsTo={map.links
                  .filter(({ from }) => from === stop.id)
                  .flatMap(({ to }) => stops.filter(({ id }) => id === to))}
                onOpen={onOpen}
              />
            </View>
          ))}
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  legend: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  centred: { justifyContent: 'center', rowGap: spacing.xs },
  swatch: {
    alignItems: 'center',
    borderRadius: spacing.xs,
    borderWidth: 1,
    height: spacing.lg,
    justifyContent: 'center',
    width: spacing.lg,
  },
  map: { alignSelf: 'center' },
  stop: { justifyContent: 'center', position: 'absolute' },
});
