/** What a first-time user must know, with the language switch in case the device picked wrongly. */

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText, Button, Card, Heading, Icon, LanguageOptions, Row } from '@components/common';
import type { Language } from '@core/models/Text';
import { useWords } from '@i18n/useWords';

const POINTS = [
  ['fiction', 'book-outline'],
  ['drafted', 'sparkles-outline'],
  ['advice', 'school-outline'],
] as const;

export interface DisclaimerCardProps {
  onAccept: () => void;
  onChangeLanguage: (language: Language) => void;
}

export function DisclaimerCard({ onAccept, onChangeLanguage }: DisclaimerCardProps): ReactElement {
  const { t } = useWords();
  return (
    <Card gap="md" testID="disclaimer">
      <Heading>{t('home.disclaimer.title')}</Heading>
      {POINTS.map(([point, icon]) => (
        <Row key={point} gap="md" style={styles.point}>
          <Icon name={icon} />
          <AppText size="small" shrink>
            {t(`home.disclaimer.${point}`)}
          </AppText>
        </Row>
      ))}
      <LanguageOptions onChange={onChangeLanguage} />
      <Button label={t('home.disclaimer.accept')} onPress={onAccept} testID="disclaimer-accept" />
    </Card>
  );
}

const styles = StyleSheet.create({ point: { alignItems: 'flex-start' } });
