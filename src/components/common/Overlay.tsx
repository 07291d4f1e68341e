/**
 * Covers the screen for as long as it is rendered. iOS freezes when a modal and one inside it go
 * away together, so an overlay inside another is drawn as a layer of the outer one's modal.
 */

import {
  createContext,
  use,
  useEffect,
  useId,
  useLayoutEffect,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Keyboard, Modal, StyleSheet, View } from 'react-native';

export interface OverlayProps {
  /** Names it to a screen reader. */
  label: string;
  transparent?: boolean;
  /** Called for Escape, Android's back and VoiceOver's scrub. */
  onClose: () => void;
  /** Inside another overlay, these see only the contexts that are above the outermost one. */
  children: ReactNode;
}

/** By id, from the lowest to the topmost. */
type Layers = Record<string, Pick<OverlayProps, 'onClose' | 'children'>>;
type SetLayers = Dispatch<SetStateAction<Layers>>;

const HostContext = createContext<SetLayers | null>(null);

function Host({ label, transparent, onClose, children }: OverlayProps): ReactElement {
  const [guests, setGuests] = useState<Layers>({});
  const layers = Object.entries({ own: { onClose, children }, ...guests });
  const top = layers.at(-1)?.[1];
  return (
    <Modal
      transparent={transparent}
      statusBarTranslucent
      aria-label={label}
      onRequestClose={top?.onClose}
    >
      <HostContext value={setGuests}>
        {layers.map(([id, layer]) => (
          <View
            key={id}
            // Flattened, it would let a child's zIndex rise above the next layer.
            collapsable={false}
            aria-hidden={layer !== top}
            onAccessibilityEscape={layer.onClose}
            style={StyleSheet.absoluteFill}
          >
            {layer.children}
          </View>
        ))}
      </HostContext>
    </Modal>
  );
}

function Guest({ setLayers, onClose, children }: OverlayProps & { setLayers: SetLayers }): null {
  const id = useId();
  useLayoutEffect(
    () => setLayers((layers) => ({ ...layers, [id]: { onClose, children } })),
    [setLayers, id, onClose, children]
  );
  useLayoutEffect(() => () => setLayers(({ [id]: _gone, ...rest }) => rest), [setLayers, id]);
  useEffect(() => Keyboard.dismiss(), []);
  return null;
}

export function Overlay(props: OverlayProps): ReactElement {
  const setLayers = use(HostContext);
  return setLayers ? <Guest setLayers={setLayers} {...props} /> : <Host {...props} />;
}

/** Whether a modal opened from here would stand inside a phone's modal. */
export function useInsideNativeModal(): boolean {
  return use(HostContext) !== null;
}
