/** Says where matters are kept, and what that means for a new phone. */

import type { ReactElement } from 'react';

import { AppText, Icon, Row } from '@components/common';
import { useWords } from '@i18n/useWords';
import { colors } from '@styles/theme';

export function PrivacyNote(): ReactElement {
  const { t } = useWords();
  return (
    <Row testID="privacy-note">
      <Icon name="lock-closed-outline" size={16} color={colors.textMuted} />
      <AppText size="caption" shrink color={colors.textMuted}>
        {t('deadlines.private')}
      </AppText>
    </Row>
  );
}
