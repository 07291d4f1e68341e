/** Calls to the server. They belong to no component, so leaving a screen cancels nothing. */

import { MutationObserver, QueryClient } from '@tanstack/react-query';

// Left alone, react-query would hold a call made offline and send it later, unasked.
const client = new QueryClient({
  defaultOptions: { mutations: { retry: false, networkMode: 'always', gcTime: 0 } },
});

/** One attempt. Attempts that name the same `queue` run one after another. */
export function attempt<Result>(call: () => Promise<Result>, queue?: string): Promise<Result> {
  const scope = queue === undefined ? undefined : { id: queue };
  const observer = new MutationObserver(client, { mutationFn: call, scope });
  return observer.mutate().finally(() => observer.reset());
}
