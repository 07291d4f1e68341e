/** Deletes a hearing, with what hangs on it. */

import { abandonCalls } from './Judge';
import { forgetSentReports } from './ReportQueue';
import { removeSession } from './Sessions';

export function deleteHearing(id: string): void {
  abandonCalls(id);
  forgetSentReports(id);
  void removeSession(id);
}
