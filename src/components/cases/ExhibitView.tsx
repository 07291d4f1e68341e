/** A node's exhibit, of either kind. */

import type { ReactElement } from 'react';

import type { Exhibit } from '@core/models/Exhibit';

import { ChatThread } from './ChatThread';
import { DocumentSheet } from './DocumentSheet';

export function ExhibitView({ exhibit }: { exhibit: Exhibit }): ReactElement {
  return exhibit.kind === 'chat' ? (
    <ChatThread chat={exhibit} />
  ) : (
    <DocumentSheet document={exhibit} />
  );
}
