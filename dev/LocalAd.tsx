/** The local `AdSlot`: a full-screen card that stays until it is closed. */

import type { ReactElement } from 'react';
import { Keyboard, Modal, Platform, StyleSheet, View } from 'react-native';
import { create } from 'zustand';

import { EmptyState } from '@components/common';
import { useWords } from '@i18n/useWords';
import type { AdSlot } from '@services/AdSlot';
import { colors } from '@styles/theme';

import { useControls } from './Controls';

const WORDS = {
  en: { title: 'Advertisement', body: 'A network’s full-screen ad would play here.' },
  ko: { title: '광고', body: '광고 네트워크의 전면 광고가 나올 자리입니다.' },
};

const useOpenAd = create<{ close: (() => void) | null }>(() => ({ close: null }));

export const localAdSlot: AdSlot = {
  async show() {
    if (useControls.getState().ad === 'skipped') return 'skipped';
    if (Platform.OS !== 'web') Keyboard.dismiss();
    await new Promise<void>((close) => useOpenAd.setState({ close }));
    useOpenAd.setState({ close: null });
    return 'shown';
  },
};

export function LocalAd(): ReactElement | null {
  const { t, language } = useWords();
  const { close } = useOpenAd();
  if (!close) return null;
  const card = (
    <EmptyState
      icon="megaphone-outline"
      {...WORDS[language]}
      action={{ label: t('common.close'), onPress: close, testID: 'ad-close' }}
      testID="ad"
    />
  );
  // No modal on a phone: an ad often follows a dialog, and iOS drops one that opens as another closes.
  return Platform.OS === 'web' ? (
    <Modal aria-label={WORDS[language].title} onRequestClose={() => undefined}>
      {card}
    </Modal>
  ) : (
    <View accessibilityViewIsModal style={[StyleSheet.absoluteFill, styles.cover]}>
      {card}
    </View>
  );
}

const styles = StyleSheet.create({ cover: { backgroundColor: colors.surface } });
