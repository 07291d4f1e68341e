/** A browser keeps the focused input in sight by itself. */

export { ScrollView as InputScroll } from 'react-native';

export function useInputRoom(): null {
  return null;
}
