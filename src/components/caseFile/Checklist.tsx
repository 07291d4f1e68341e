/** What to do in real life, to keep or to send to someone who needs it. */

import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import {
  AppText,
  Banner,
  Button,
  Card,
  Heading,
  LEGAL_AID,
  Referral,
  ScrollBody,
} from '@components/common';
import { NumberedList } from '@components/common/NumberedList';
import type { CaseDef } from '@core/models/Case';
import { formatDate } from '@i18n/Format';
import { useWords } from '@i18n/useWords';

import { PASS_ON_BY, passOn } from './PassOn';

export function Checklist({ def }: { def: CaseDef }): ReactElement {
  const { t, language } = useWords();
  const [outcome, setOutcome] = useState<'done' | 'failed' | null>(null);
  const notice = t('caseFile.checklist.notice', { date: formatDate(def.lawAsOf, language) });
  const plainText = [
    `${t('common.appName')} · ${def.title[language]}\n${t('caseFile.checklist.title')}`,
    def.checklist.map((item, index) => `${index + 1}. ${item[language]}`).join('\n'),
    notice,
    `${t('common.referral.lead')}\n${t('common.referral.agency')} · ${LEGAL_AID.phone} · ${LEGAL_AID.url}`,
  ].join('\n\n');

  return (
    <ScrollBody>
      <Heading size="title">{t('caseFile.checklist.title')}</Heading>
      <Card>
        <NumberedList gap="lg">
          {def.checklist.map((item) => (
            <AppText key={item.en} selectable>
              {item[language]}
            </AppText>
          ))}
        </NumberedList>
      </Card>
      <Button
        icon={`${PASS_ON_BY}-outline`}
        label={t(`caseFile.checklist.${PASS_ON_BY}`)}
        onPress={() =>
          void passOn(plainText).then(
            () => setOutcome('done'),
            () => setOutcome('failed')
          )
        }
        testID="checklist-share"
      />
      <View role="status">
        {outcome === 'done' && PASS_ON_BY === 'copy' && (
          <Banner
            tone="confirmed"
            icon="checkmark-circle-outline"
            message={t('caseFile.checklist.copied')}
          />
        )}
        {outcome === 'failed' && <Banner tone="danger" message={t('caseFile.checklist.failed')} />}
      </View>
      <Referral notice={notice} />
    </ScrollBody>
  );
}
