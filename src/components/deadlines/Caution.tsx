/** A document type's look-alikes and traps, where it has any. */

import type { ReactElement } from 'react';

import { Banner } from '@components/common';
import type { DocumentType } from '@core/models/Deadline';
import { useWords } from '@i18n/useWords';

export function Caution({ type }: { type: DocumentType | undefined }): ReactElement | null {
  const { language } = useWords();
  if (!type?.caution) return null;
  return (
    <Banner
      tone="ending"
      icon="warning-outline"
      message={type.caution[language]}
      testID="caution"
    />
  );
}
