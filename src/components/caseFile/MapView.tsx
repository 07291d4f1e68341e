/** The case's graph as far as it has been explored. A screen reader gets it as a list. */

import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { AppText, Row, Stack, surfaces } from '@components/common';
import type { CaseMap } from '@core/cases';
import type { StoryNode } from '@core/models/Case';
import { useWords } from '@i18n/useWords';
import { colors, spacing } from '@styles/theme';

import { layOutMap } from './MapLayout';
import { DECISIVE_MARK, MapStopBox, STOP_LOOKS } from './MapStopBox';

const STROKES = {
  latest: { stroke: colors.navy, strokeWidth: 3 },
  seen: { stroke: colors.borderStrong, strokeWidth: 1 },
  unseen: { stroke: colors.borderStrong, strokeWidth: 1, strokeDasharray: '4 4' },
} as const;

export interface MapViewProps {
  map: CaseMap;
  onOpen: (node: StoryNode) => void;
}

function Legend({ map }: { map: CaseMap }): ReactElement {
  const { t } = useWords();
  const keys = [
    ['latest', t('caseFile.map.latest')],
    ['decisive', `${DECISIVE_MARK} ${t('cases.ending.decisive')}`],
    ['ending', t('caseFile.map.ending')],
  ] as const;
  return (
    <Stack gap="sm" style={[surfaces.column, styles.legend]}>
      <AppText size="small" centered color={colors.textMuted} testID="map-summary">
        {t('caseFile.map.summary', { seen: map.scenesSeen, total: map.scenes })}
      </AppText>
      <Row gap="md" wrap style={styles.centred}>
        {keys.map(([look, label]) => (
          <Row key={look} gap="xs">
            <View style={[styles.swatch, STOP_LOOKS[look].fill]} />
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
  const { width: viewport, fontScale } = useWindowDimensions();
  const { width, height, stops, links } = layOutMap(map, fontScale);
  const sideways = useRef<ScrollView>(null);
  const opening = stops[0]?.box ?? { left: 0, width: 0 };
  const centreOpening = (): void =>
    sideways.current?.scrollTo({
      x: opening.left + (opening.width - viewport) / 2,
      animated: false,
    });

  return (
    <ScrollView>
      <Legend map={map} />
      <ScrollView
        ref={sideways}
        horizontal
        contentContainerStyle={styles.centred}
        onContentSizeChange={centreOpening}
      >
        <View style={{ width, height }} testID="case-map">
          <Svg aria-hidden width={width} height={height}>
            {links.map(({ from, to, kind, curve }) => (
              <Path key={`${from} ${to}`} d={curve} fill="none" {...STROKES[kind]} />
            ))}
          </Svg>
          <View role="list" aria-label={t('caseFile.tabs.map')} style={StyleSheet.absoluteFill}>
            {stops.map((stop) => (
              <View key={stop.id} role="listitem" style={[styles.stop, stop.box]}>
                <MapStopBox
                  stop={stop}
                  leadsTo={stops.filter(({ id }) =>
                    links.some(({ from, to }) => from === stop.id && to === id)
                  )}
                  onOpen={onOpen}
                />
              </View>
            ))}
          </View>
        </View>
      </ScrollView>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  legend: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg },
  centred: { flexGrow: 1, justifyContent: 'center', rowGap: spacing.xs },
  swatch: { borderRadius: spacing.xs, borderWidth: 1, height: spacing.md, width: spacing.md },
  stop: { justifyContent: 'center', position: 'absolute' },
});
