/** A part of a screen under its heading. */

import type { ReactElement, ReactNode } from 'react';

import { Heading } from './AppText';
import { Stack } from './Layout';

export interface SectionProps {
  title: string;
  large?: boolean;
  children: ReactNode;
  testID?: string;
}

export function Section({ title, large = false, children, testID }: SectionProps): ReactElement {
  return (
    <Stack gap={large ? 'md' : 'sm'} testID={testID}>
      <Heading size={large ? 'title' : 'heading'}>{title}</Heading>
      {children}
    </Stack>
  );
}
