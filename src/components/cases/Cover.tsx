/** A case's artwork, tagged when AI made it. */

import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@components/common';
import type { CaseListing } from '@core/models/Run';
import { useWords } from '@i18n/useWords';
import { colors, radius, spacing } from '@styles/theme';

export interface CoverProps {
  listing: CaseListing;
  /** Width over height. The artwork is drawn at 2. */
  aspectRatio?: number;
}

export function Cover({ listing, aspectRatio = 2 }: CoverProps): ReactElement {
  const { t } = useWords();
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <Image source={listing.cover} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      {listing.def.aiMadeArt && <Badge tone="ai" label={t('cases.aiImage')} style={styles.tag} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    backgroundColor: colors.navy,
    borderTopLeftRadius: radius.lg - 1,
    borderTopRightRadius: radius.lg - 1,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: spacing.sm,
    width: '100%',
  },
  tag: { alignSelf: 'flex-end' },
});
