/** Lets a screen report the AI answers on it, and shows the sheet. */

import { useState, type ReactElement } from 'react';

import type { AiAnswer, ReportDesk } from '@components/court/AiLabels';
import { ReportSheet } from '@components/court/ReportSheet';
import { LeaveGuard } from '@navigation/wrappers/LeaveGuard';
import { useConnection } from '@state/Connection';
import { queueReport, useReports } from '@state/court';

function OpenReport({ answer, onClose }: { answer: AiAnswer; onClose: () => void }): ReactElement {
  const { online } = useConnection();
  const [note, setNote] = useState('');
  return (
    <>
      <ReportSheet
        note={note}
        online={online}
        onChangeNote={setNote}
        onSend={(reason, masked) => {
          const { sessionId, turnIndex } = answer;
          const taken = queueReport(sessionId, { turnIndex, reason, note: masked });
          if (taken) onClose();
          return taken;
        }}
        onClose={onClose}
      />
      <LeaveGuard active={note.trim() !== ''} />
    </>
  );
}

export interface ReportingProps {
  children: (desk: ReportDesk) => ReactElement;
}

export function Reporting({ children }: ReportingProps): ReactElement {
  const reports = useReports();
  const [answer, setAnswer] = useState<AiAnswer | null>(null);
  const desk = { reports, onReport: setAnswer };
  return (
    <>
      {children(desk)}
      {answer && <OpenReport answer={answer} onClose={() => setAnswer(null)} />}
    </>
  );
}
