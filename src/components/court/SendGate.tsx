/** What stands between typed text and the network: the screening warning, then consent. */

import { useState, type ReactElement } from 'react';

import { Banner, Note } from '@components/common';
import { ConfirmDialog } from '@components/common/Dialog';
import { findIdentifiers, type Identifier } from '@core/court';
import { useWords } from '@i18n/useWords';

export interface Consent {
  given: boolean;
  onGive: () => void;
}

/** Why nothing can be sent to the judge just now. */
export type Blocked = 'offline' | 'notSetUp' | null;

export function BlockedBanner({ blocked }: { blocked: Blocked }): ReactElement | null {
  const { t } = useWords();
  return (
    blocked && (
      <Banner
        tone="ending"
        icon="cloud-offline-outline"
        message={t(`court.blocked.${blocked}`)}
        testID="court-blocked"
      />
    )
  );
}

function Findings({ found }: { found: Identifier[] }): ReactElement[] {
  const { t } = useWords();
  return [...new Map(found.map(({ text, kind }) => [text, kind]))].map(([text, kind]) => (
    <Banner
      key={text}
      tone="ending"
      icon={kind === 'phone' ? 'call-outline' : 'id-card-outline'}
      message={`${t(`court.screening.${kind}`)}\n${text}`}
      testID="identifier"
    />
  ));
}

interface Held {
  /** Empty once the learner has chosen to mask them. */
  found: Identifier[];
  send: () => void;
}

export interface SendGate {
  /** Calls `send` once nothing stands in the way. `send` is to mask what it sends. */
  pass: (texts: string[], send: () => void) => void;
  /** A `ConfirmDialog`, while something is being asked. */
  question: ReactElement | null;
}

/** Without `consent`, it only screens. */
export function useSendGate(consent?: Consent): SendGate {
  const { t } = useWords();
  const [held, setHeld] = useState<Held | null>(null);
  const consented = consent?.given ?? true;

  const advance = (next: Held, agreed: boolean): void => {
    const clear = next.found.length === 0 && agreed;
    setHeld(clear ? null : next);
    if (clear) next.send();
  };
  const pass: SendGate['pass'] = (texts, send) =>
    advance({ found: texts.flatMap(findIdentifiers), send }, consented);
  if (!held) return { pass, question: null };

  const step = held.found.length > 0 ? 'screening' : 'consent';
  const accept = (): void => {
    if (step === 'consent') consent?.onGive();
    advance({ ...held, found: [] }, consented || step === 'consent');
  };

  // One dialog for both steps: iOS drops a modal that opens while another is closing.
  const question = (
    <ConfirmDialog
      title={t(`court.${step}.title`)}
      message={t(`court.${step}.body`)}
      confirmLabel={t(step === 'consent' ? 'court.consent.agree' : 'court.screening.mask')}
      cancelLabel={t(step === 'consent' ? 'court.consent.decline' : 'common.edit')}
      onConfirm={accept}
      onCancel={() => setHeld(null)}
      testID={step}
    >
      {step === 'consent' ? (
        <Note>{t('court.consent.choice')}</Note>
      ) : (
        <Findings found={held.found} />
      )}
    </ConfirmDialog>
  );
  return { pass, question };
}
