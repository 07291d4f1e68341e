/** Sends a real dispute to the national legal aid agency, by web or by phone. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '@i18n/useWords';

import { Note } from './AppText';
import { Row, Stack } from './Layout';
import { PhoneLink, SiteLink } from './Links';

export const LEGAL_AID = { url: 'https://www.klac.or.kr', phone: '132' } as const;

export interface ReferralProps {
  /** What this screen is not, said above the referral. */
  notice?: string;
}

export function Referral({ notice }: ReferralProps): ReactElement {
  const { t } = useWords();
  const agency = t('common.referral.agency');
  return (
    <Stack testID="referral">
      {notice !== undefined && <Note centered>{notice}</Note>}
      <Note centered>{t('common.referral.lead')}</Note>
      <Row gap="lg" wrap style={styles.links}>
        <SiteLink label={agency} url={LEGAL_AID.url} />
        <PhoneLink name={agency} phone={LEGAL_AID.phone} />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center', rowGap: 0 } });
