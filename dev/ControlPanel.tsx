/** The dev controls, behind a thin handle in the right margin where no screen puts anything. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { Button, Options, Tappable } from '@components/common';
import { Dialog } from '@components/common/Dialog';
import { Field } from '@components/common/TextField';
import { colors, spacing } from '@styles/theme';
import { JUDGE_MODES } from '@test/judge';

import { useControls } from './Controls';

const set = useControls.setState;
const close = (): void => set({ panel: 'closed' });

function named<Value extends string>(...values: Value[]): { value: Value; label: string }[] {
  return values.map((value) => ({ value, label: value }));
}

export function ControlPanel(): ReactElement | null {
  const { ad, judge, panel } = useControls();
  if (panel === 'hidden') return null;
  if (panel === 'closed') {
    return (
      <Tappable
        aria-label="Dev controls"
        hitSlop={spacing.sm}
        onPress={() => set({ panel: 'open' })}
        style={styles.handle}
      />
    );
  }
  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <Dialog title="Dev controls" onClose={close}>
        <Field label="Ads">
          <Options
            inline
            label="Ads"
            options={named('shown', 'skipped')}
            value={ad}
            onChange={(value) => set({ ad: value })}
            testID="dev-ad"
          />
        </Field>
        <Field label="Judge">
          <Options
            inline
            label="Judge"
            options={named('model', ...JUDGE_MODES)}
            value={judge}
            onChange={(value) => set({ judge: value })}
            testID="dev-judge"
          />
        </Field>
        <Button label="Done" onPress={close} />
      </Dialog>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  handle: {
    backgroundColor: colors.borderStrong,
    borderBottomLeftRadius: spacing.sm,
    borderTopLeftRadius: spacing.sm,
    minWidth: spacing.sm,
    opacity: 0.5,
    position: 'absolute',
    right: 0,
    top: '55%',
  },
});
