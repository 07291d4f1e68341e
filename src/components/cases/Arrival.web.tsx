/** Takes focus when a new scene arrives, which names it to a screen reader and restarts the Tab order. */

import { useEffect, useRef, type ReactElement } from 'react';

import { Stack } from '@components/common';

import type { ArrivalProps } from './Arrival';

const NO_RING = { outline: 'none' };

export function Arrival({ announcement, children }: ArrivalProps): ReactElement {
  const scene = useRef<HTMLElement>(null);
  useEffect(() => scene.current?.focus({ preventScroll: true }), [announcement]);
  return (
    <section ref={scene} tabIndex={-1} aria-label={announcement} style={NO_RING}>
      <Stack gap="md">{children}</Stack>
    </section>
  );
}
