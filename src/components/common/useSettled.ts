/** Keeps the second tap of a double tap from landing on whatever the first one brought up. */

import { useEffect, useState } from 'react';

import { motion } from '@styles/theme';

/** False for a moment after the component mounts, and again whenever `subject` changes. */
export function useSettled(subject: unknown): boolean {
  const [settledOn, setSettledOn] = useState<unknown>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledOn(subject), motion.slow);
    return () => clearTimeout(timer);
  }, [subject]);
  return settledOn === subject;
}
