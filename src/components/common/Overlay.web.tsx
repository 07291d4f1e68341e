/** Covers the page for as long as it is rendered. A browser stacks modals without trouble. */

import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import type { OverlayProps } from './Overlay';

export function Overlay({ label, onClose, ...modal }: OverlayProps): ReactElement {
  // Keyed, so that the focus moves into a question that follows another.
  return <Modal key={label} aria-label={label} onRequestClose={onClose} {...modal} />;
}

export function useInsideNativeModal(): boolean {
  return false;
}
