/** Brings the topmost question with a fault into view when Save is refused. */

import { useRef, type ReactElement, type ReactNode, type RefObject } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { StyleSheet, View, type ScrollView } from 'react-native';

import type { MatterValues } from '@core/deadlines';
import { spacing } from '@styles/theme';

const TOP_TO_BOTTOM = [
  'docType',
  'answer',
  'arrival',
  'dates',
  'decidedOn',
  'label',
  'note',
] as const;

export interface PlaceProps {
  name: keyof MatterValues;
  onPlace: (name: keyof MatterValues, view: View | null) => void;
  children: ReactNode;
}

/** Goes around a question, so that it can be scrolled to. */
export function Place({ name, onPlace, children }: PlaceProps): ReactElement {
  return (
    <View ref={(view) => onPlace(name, view)} collapsable={false} style={styles.place}>
      {children}
    </View>
  );
}

export interface FaultScroll extends Pick<PlaceProps, 'onPlace'> {
  scrollRef: RefObject<ScrollView | null>;
  showFirstFault: (errors: FieldErrors<MatterValues>) => void;
}

export function useFaultScroll(): FaultScroll {
  const scrollRef = useRef<ScrollView>(null);
  const places = useRef<Partial<Record<keyof MatterValues, View | null>>>({});
  return {
    scrollRef,
    onPlace(name, view) {
      places.current[name] = view;
    },
    showFirstFault(errors) {
      const name = TOP_TO_BOTTOM.find((field) => field in errors) ?? 'docType';
      places.current.docType?.measureInWindow((_left, top) =>
        places.current[name]?.measureInWindow((_x, y) =>
          scrollRef.current?.scrollTo({ y: y - top, animated: false })
        )
      );
    },
  };
}

const styles = StyleSheet.create({ place: { gap: spacing.sm } });
