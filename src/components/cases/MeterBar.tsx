/** The running meters above a scene, with what the last choice did to each. */

import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { AppText, Icon, Row, Stack, surfaces } from '@components/common';
import { Bar } from '@components/common/Bar';
import { MAX_EMOTION, shownCost, type Trail } from '@core/cases';
import type { Story } from '@core/models/Case';
import { formatNumber } from '@i18n/Format';
import { useWords } from '@i18n/useWords';
import { colors, motion, spacing } from '@styles/theme';

import { readMeters } from './MeterReadings';

const RISE = spacing.md;

/** Rises into place when mounted. Reanimated skips to the end when the device asks for less motion. */
function Delta({
  change,
  asArrow,
  testID,
}: {
  change: number;
  asArrow: boolean;
  testID: string;
}): ReactElement {
  const { t } = useWords();
  const arrived = useSharedValue(0);
  useEffect(() => arrived.set(withTiming(1, { duration: motion.slow })), [arrived]);
  const rising = useAnimatedStyle(() => ({
    opacity: arrived.get(),
    transform: [{ translateY: (1 - arrived.get()) * RISE }],
  }));

  const up = change > 0;
  const color = up ? colors.turn : colors.confirmed;
  return (
    <Animated.View style={rising} testID={testID}>
      {asArrow ? (
        <View
          accessible
          role="img"
          aria-label={t(up ? 'cases.meters.angrier' : 'cases.meters.calmer')}
        >
          <Icon name={up ? 'caret-up' : 'caret-down'} size={14} color={color} />
        </View>
      ) : (
        <AppText size="caption" bold color={color}>
          {up ? '+' : '−'}
          {formatNumber(Math.abs(change))}
        </AppText>
      )}
    </Animated.View>
  );
}

export function MeterBar({ story, trail }: { story: Story; trail: Trail }): ReactElement {
  const { meters, steps } = trail;
  const before = steps.at(-1)?.before ?? meters;
  const readings = readMeters(useWords(), story.def, meters);
  // A square root lets a filing fee show on a bar whose far end is a lawsuit.
  const gauges = [
    {
      name: 'cost',
      change: shownCost(meters) - shownCost(before),
      share: Math.sqrt(shownCost(meters) / story.ceiling.cost),
    },
    {
      name: 'days',
      change: meters.days - before.days,
      share: Math.sqrt(meters.days / story.ceiling.days),
    },
    {
      name: 'emotion',
      change: meters.emotion - before.emotion,
      share: meters.emotion / MAX_EMOTION,
    },
  ] as const;

  return (
    <View style={styles.band}>
      <Row gap="md" wrap style={[surfaces.column, styles.gauges]}>
        {gauges.map(({ name, change, share }) => {
          const { label, value } = readings[name];
          return (
            <Stack key={name} gap="xs" style={styles.gauge}>
              <Stack>
                <Row gap="xs" wrap>
                  <AppText size="caption" color={colors.textMuted}>
                    {label}
                  </AppText>
                  {change !== 0 && (
                    <Delta
                      key={steps.length}
                      change={change}
                      asArrow={name === 'emotion'}
                      testID={`delta-${name}`}
                    />
                  )}
                </Row>
                <AppText bold testID={`meter-${name}`}>
                  {value}
                </AppText>
              </Stack>
              <Bar
                label={label}
                valueText={value}
                share={share}
                color={name === 'emotion' ? colors.turn : colors.navy}
              />
            </Stack>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  band: { backgroundColor: colors.surface, borderBottomColor: colors.border, borderBottomWidth: 1 },
  gauges: {
    alignItems: 'flex-end',
    paddingBottom: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  gauge: { flexGrow: 1, maxWidth: '100%', minWidth: '24%' },
});
