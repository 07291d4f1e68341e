/** Language, how AI and data are used, sources, and erasing everything. */

import { useState, type ReactElement } from 'react';

import {
  Banner,
  Button,
  Card,
  Heading,
  LanguageOptions,
  Note,
  Referral,
  Screen,
  ScrollBody,
  SiteLink,
} from '@components/common';
import { ConfirmDialog } from '@components/common/Dialog';
import type { Language } from '@core/models/Text';
import { formatDate } from '@i18n/Format';
import { useWords } from '@i18n/useWords';

export interface SettingsScreenProps {
  aiConsent: boolean;
  lawAsOf: string;
  onChangeLanguage: (language: Language) => void;
  onWithdrawConsent: () => void;
  /** Rejects when the device refuses. */
  onErase: () => Promise<void>;
  onBack: () => void;
}

export function SettingsScreen({
  aiConsent,
  lawAsOf,
  onChangeLanguage,
  onWithdrawConsent,
  onErase,
  onBack,
}: SettingsScreenProps): ReactElement {
  const { t, language } = useWords();
  const [erasing, setErasing] = useState<'asking' | 'failed' | null>(null);
  return (
    <Screen title={t('home.settings')} onBack={onBack} testID="settings-screen">
      <ScrollBody gap="md">
        <Card>
          <Heading>{t('common.language')}</Heading>
          <LanguageOptions onChange={onChangeLanguage} />
        </Card>
        <Card>
          <Heading>{t('settings.ai.title')}</Heading>
          <Note>{t('settings.ai.body')}</Note>
          <Banner
            message={t(aiConsent ? 'settings.ai.given' : 'settings.ai.notGiven')}
            action={
              aiConsent
                ? {
                    label: t('settings.ai.withdraw'),
                    onPress: onWithdrawConsent,
                    testID: 'withdraw-consent',
                  }
                : undefined
            }
            testID="consent-state"
          />
        </Card>
        <Card>
          <Heading>{t('settings.data.title')}</Heading>
          <Heading level={3} size="small">
            {t('settings.data.storedTitle')}
          </Heading>
          <Note>{t('settings.data.stored')}</Note>
          <Heading level={3} size="small">
            {t('settings.data.sentTitle')}
          </Heading>
          <Note>{t('settings.data.sent')}</Note>
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('settings.erase.action')}
            onPress={() => setErasing('asking')}
            testID="erase"
          />
          {erasing === 'failed' && <Banner tone="danger" message={t('settings.erase.failed')} />}
        </Card>
        <Card>
          <Heading>{t('settings.sources.title')}</Heading>
          <Note>{t('settings.sources.law', { date: formatDate(lawAsOf, language) })}</Note>
          <SiteLink label={t('settings.sources.site')} url="https://www.law.go.kr" />
          <Note>{t('settings.sources.independent')}</Note>
          <Note>{t('settings.sources.licences')}</Note>
        </Card>
        <Referral notice={t('home.footer')} />
      </ScrollBody>
      {erasing === 'asking' && (
        <ConfirmDialog
          destructive
          title={t('settings.erase.title')}
          message={t('settings.erase.body')}
          confirmLabel={t('settings.erase.action')}
          onConfirm={() => {
            setErasing(null);
            onErase().catch(() => setErasing('failed'));
          }}
          onCancel={() => setErasing(null)}
        />
      )}
    </Screen>
  );
}
