/** The local `AdSlot`: a full-screen card that stays until it is closed. */

import type { ReactElement } from 'react';
import { Modal } from 'react-native';
import { create } from 'zustand';

import { EmptyState } from '@components/common';
import { useWords } from '@i18n/useWords';
import type { AdSlot } from '@services/AdSlot';

import { useControls } from './Controls';

const WORDS = {
  en: { title: 'Advertisement', body: 'A network’s full-screen ad would play here.' },
  ko: { title: '광고', body: '광고 네트워크의 전면 광고가 나올 자리입니다.' },
};

const useOpenAd = create<{ close: (() => void) | null }>(() => ({ close: null }));

export const localAdSlot: AdSlot = {
  async show() {
    if (useControls.getState().ad === 'skipped') return 'skipped';
    await new Promise<void>((close) => useOpenAd.setState({ close }));
    useOpenAd.setState({ close: null });
    return 'shown';
  },
};

export function LocalAd(): ReactElement | null {
  const { t, language } = useWords();
  const { close } = useOpenAd();
  if (!close) return null;
  return (
    <Modal aria-label={WORDS[language].title} onRequestClose={() => undefined}>
      <EmptyState
        icon="megaphone-outline"
        {...WORDS[language]}
        action={{ label: t('common.close'), onPress: close, testID: 'ad-close' }}
        testID="ad"
      />
    </Modal>
  );
}
