/** Every step of a finished run. Each opens to its reason, and a turning point to its replay. */

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText, Badge, Button, Icon, Row, Stack, surfaces, Tappable } from '@components/common';
import type { TrailStep, TurningPoint } from '@core/cases';
import { useWords } from '@i18n/useWords';
import { colors, spacing } from '@styles/theme';

import { ChoiceReason } from './ChoiceReason';
import { choicePhrase, stepPhrase } from './Phrases';

interface StepProps {
  step: TrailStep;
  point: TurningPoint | undefined;
  onReplay: (step: TrailStep) => void;
}

function Step({ step, point, onReplay }: StepProps): ReactElement {
  const words = useWords();
  const { t } = words;
  const [open, setOpen] = useState(false);
  const decisive = point !== undefined && point.ranksLost > 0;
  return (
    <View role="listitem" style={step.index > 0 && styles.divided}>
      <Tappable
        aria-expanded={open}
        onPress={() => setOpen(!open)}
        style={styles.summary}
        testID="path-step"
      >
        <Row>
          <Stack gap="xs" fill>
            <Row wrap>
              <AppText size="small" bold shrink color={decisive ? colors.turn : colors.navy}>
                {stepPhrase(words, step)}
              </AppText>
              {point && (
                <Badge
                  tone={decisive ? 'turn' : 'neutral'}
                  label={t(decisive ? 'cases.ending.decisive' : 'cases.ending.turningPoint')}
                />
              )}
            </Row>
            <AppText size="small">{choicePhrase(words, step.choice)}</AppText>
          </Stack>
          <Icon name={open ? 'chevron-up' : 'chevron-down'} size={18} color={colors.textMuted} />
        </Row>
      </Tappable>
      {open && (
        <Stack gap="md" style={styles.detail}>
          <ChoiceReason choice={step.choice} />
          {point && (
            <Button
              variant="secondary"
              icon="refresh"
              label={t('cases.ending.replay')}
              onPress={() => onReplay(step)}
              testID="path-replay"
            />
          )}
        </Stack>
      )}
    </View>
  );
}

export interface PathTakenProps extends Pick<StepProps, 'onReplay'> {
  steps: readonly TrailStep[];
  points: readonly TurningPoint[];
}

export function PathTaken({ steps, points, onReplay }: PathTakenProps): ReactElement {
  return (
    <View role="list" style={surfaces.card}>
      {steps.map((step) => (
        <Step
          key={step.index}
          step={step}
          point={points.find((point) => point.index === step.index)}
          onReplay={onReplay}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  divided: { borderTopColor: colors.border, borderTopWidth: 1 },
  summary: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  detail: { paddingBottom: spacing.lg, paddingHorizontal: spacing.lg },
});
