/** One warning, under whichever screen is open, when the device failed to read or to write. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Banner } from '@components/common';
import { useWords } from '@i18n/useWords';
import { dismissDamage, retryUnsaved, useStorageTrouble } from '@state/Collection';
import { colors } from '@styles/theme';

export function StorageNotice(): ReactElement | null {
  const { t } = useWords();
  const unsaved = useStorageTrouble((trouble) => Object.keys(trouble.unsaved).length > 0);
  const damaged = useStorageTrouble((trouble) => trouble.damaged);
  if (!unsaved && !damaged) return null;
  return (
    <SafeAreaView edges={['bottom']} style={styles.strip}>
      <Banner
        tone="danger"
        message={t(unsaved ? 'common.storage.unsaved' : 'common.storage.damaged')}
        action={
          unsaved
            ? { label: t('common.retry'), onPress: retryUnsaved }
            : { label: t('common.close'), onPress: dismissDamage }
        }
        testID="storage-notice"
      />
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ strip: { backgroundColor: colors.dangerSoft } });
