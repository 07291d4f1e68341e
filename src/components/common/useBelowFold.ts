/** Lets a long screen appear with what is in view, and draw the rest straight after. */

import { startTransition, useEffect, useState } from 'react';

/** False until the screen's first frame has been painted. */
export function useBelowFold(): boolean {
  const [drawn, setDrawn] = useState(false);
  useEffect(() => {
    const frame = requestAnimationFrame(() => startTransition(() => setDrawn(true)));
    return () => cancelAnimationFrame(frame);
  }, []);
  return drawn;
}
