/** A scroll view that keeps its focused input in sight when the keyboard takes its room. */

import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Keyboard, ScrollView, TextInput, View, type ScrollViewProps } from 'react-native';

import { spacing } from '@styles/theme';

const MARGIN = spacing.sm;

interface InputRoom {
  /** The tallest input that can be seen whole. */
  maxHeight: number;
  reveal: () => void;
}

const RoomContext = createContext<InputRoom | null>(null);

/** Null outside an `InputScroll`, and until that has been laid out. */
export function useInputRoom(): InputRoom | null {
  return use(RoomContext);
}

export interface InputScrollProps extends Omit<ScrollViewProps, 'onLayout' | 'onScroll'> {
  ref?: Ref<ScrollView | null>;
}

export function InputScroll({ ref, children, ...scroll }: InputScrollProps): ReactElement {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const offset = useRef(0);
  const [height, setHeight] = useState(0);
  useImperativeHandle<ScrollView | null, ScrollView | null>(ref, () => scroller.current, []);

  const reveal = (): void => {
    if (!content.current || height === 0) return;
    // An input on another screen cannot be measured against this content, so it moves nothing.
    TextInput.State.currentlyFocusedInput()?.measureLayout(content.current, (_x, top, _w, tall) => {
      const y = top + tall + MARGIN - height;
      if (y > offset.current) scroller.current?.scrollTo({ y, animated: false });
    });
  };

  const onRoomChange = useEffectEvent(reveal);
  useEffect(() => {
    onRoomChange();
    // iOS cuts a scroll short while the view is still shrinking with the keyboard.
    const shown = Keyboard.addListener('keyboardDidShow', () => onRoomChange());
    return () => shown.remove();
  }, [height]);

  return (
    <ScrollView
      ref={scroller}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      onScroll={({ nativeEvent }) => {
        offset.current = nativeEvent.contentOffset.y;
      }}
      {...scroll}
    >
      <RoomContext value={height > 0 ? { maxHeight: height - 2 * MARGIN, reveal } : null}>
        <View ref={content} collapsable={false}>
          {children}
        </View>
      </RoomContext>
    </ScrollView>
  );
}
