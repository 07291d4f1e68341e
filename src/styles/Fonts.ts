/** Pretendard and the icons on phones, loaded from the bundle while the splash screen shows. */

import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import bold from 'pretendard/dist/public/static/Pretendard-Bold.otf';
import regular from 'pretendard/dist/public/static/Pretendard-Regular.otf';
import type { TextStyle } from 'react-native';

export const fonts: Record<'regular' | 'bold', TextStyle> = {
  regular: { fontFamily: 'Pretendard-Regular' },
  bold: { fontFamily: 'Pretendard-Bold' },
};

export function loadFonts(): Promise<void> {
  return loadAsync({ 'Pretendard-Regular': regular, 'Pretendard-Bold': bold, ...Ionicons.font });
}
