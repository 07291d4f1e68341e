/** The frame of every screen after Home: a navy header, a body, and a footer above the keyboard. */

import type { ReactElement, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, StyleSheet, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWords } from '@i18n/useWords';
import { colors, layout, spacing, type Space } from '@styles/theme';

import { AppText, Heading } from './AppText';
import { Hero } from './Hero';
import { Icon } from './Icon';
import { InputScroll } from './InputScroll';
import { keyboardScroll } from './KeyboardPress';
import { Row, Stack, surfaces } from './Layout';
import { Tappable } from './Tappable';
import { useKeyboardHeight } from './useKeyboardHeight';

export interface ScreenProps {
  title: string;
  subtitle?: string;
  onBack: () => void;
  action?: { label: string; onPress: () => void; testID?: string };
  /** Stays in view under the body. */
  footer?: ReactNode;
  /** A `ScrollBody`, or a list whose `contentContainerStyle` is `bodyColumn`. */
  children: ReactNode;
  testID?: string;
}

export function Screen({
  title,
  subtitle,
  onBack,
  action,
  footer,
  children,
  testID,
}: ScreenProps): ReactElement {
  const { t } = useWords();
  const insets = useSafeAreaInsets();
  const paddingBottom = useKeyboardHeight() > 0 ? 0 : insets.bottom;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen} testID={testID}>
      <View style={[styles.navy, { paddingTop: insets.top }]}>
        <Row gap="xs" style={[surfaces.column, styles.header]}>
          <Tappable
            aria-label={t('common.back')}
            onPress={onBack}
            style={styles.back}
            testID="back"
          >
            <Icon name="chevron-back" size={24} color={colors.onNavy} />
          </Tappable>
          <Stack fill>
            <Heading level={1} color={colors.onNavy}>
              {title}
            </Heading>
            {subtitle !== undefined && (
              <AppText size="caption" color={colors.onNavyMuted}>
                {subtitle}
              </AppText>
            )}
          </Stack>
          {action && (
            <Tappable onPress={action.onPress} style={styles.action} testID={action.testID}>
              <AppText size="small" color={colors.onNavy}>
                {action.label}
              </AppText>
            </Tappable>
          )}
        </Row>
      </View>
      <Stack fill style={!footer && { paddingBottom }}>
        {children}
      </Stack>
      {footer ? (
        <View style={[styles.footer, { paddingBottom }]}>
          <Stack gap="sm" style={[surfaces.column, styles.footerContent]}>
            {footer}
          </Stack>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

export interface ScrollBodyProps {
  /** Continues the header's navy, and scrolls away with the rest. */
  hero?: ReactNode;
  gap?: Space;
  children: ReactNode;
  ref?: Ref<ScrollView>;
}

export function ScrollBody({ hero, gap = 'lg', children, ref }: ScrollBodyProps): ReactElement {
  return (
    <InputScroll ref={ref} keyboardShouldPersistTaps="handled" {...keyboardScroll}>
      {hero ? (
        <Hero gap="md" style={styles.hero}>
          {hero}
        </Hero>
      ) : null}
      <Stack gap={gap} style={bodyColumn}>
        {children}
      </Stack>
    </InputScroll>
  );
}

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.background, flex: 1 },
  navy: { backgroundColor: colors.navy },
  header: { minHeight: layout.header, padding: spacing.xs },
  back: { alignItems: 'center' },
  action: { maxWidth: '40%', paddingHorizontal: spacing.md },
  hero: { padding: spacing.lg, paddingBottom: spacing.xl, paddingTop: spacing.xs },
  body: { padding: spacing.lg, paddingBottom: spacing.xxl },
  footer: { backgroundColor: colors.surface, borderTopColor: colors.border, borderTopWidth: 1 },
  footerContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

export const bodyColumn = [surfaces.column, styles.body];
