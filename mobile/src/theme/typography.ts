import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_800ExtraBold } from '@expo-google-fonts/inter/800ExtraBold';
import { FontDisplay } from 'expo-font';
import { StyleSheet } from 'react-native';

export const FONT_ASSETS = {
  Inter_400Regular: { uri: Inter_400Regular, display: FontDisplay.SWAP },
  Inter_600SemiBold: { uri: Inter_600SemiBold, display: FontDisplay.SWAP },
  Inter_700Bold: { uri: Inter_700Bold, display: FontDisplay.SWAP },
  Inter_800ExtraBold: { uri: Inter_800ExtraBold, display: FontDisplay.SWAP },
};

// Each weight is its own family: Android ignores `fontWeight` on a font that is loaded at run time.
export const typography = StyleSheet.create({
  display: { fontFamily: 'Inter_700Bold', fontSize: 28, lineHeight: 34 },
  title: { fontFamily: 'Inter_800ExtraBold', fontSize: 22, lineHeight: 28 },
  stat: { fontFamily: 'Inter_800ExtraBold', fontSize: 20, lineHeight: 26 },
  headline: { fontFamily: 'Inter_700Bold', fontSize: 20, lineHeight: 26 },
  section: { fontFamily: 'Inter_700Bold', fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: 'Inter_700Bold', fontSize: 16, lineHeight: 22 },
  input: { fontFamily: 'Inter_400Regular', fontSize: 16 },
  row: { fontFamily: 'Inter_600SemiBold', fontSize: 14, lineHeight: 20 },
  body: { fontFamily: 'Inter_400Regular', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'Inter_600SemiBold', fontSize: 12, lineHeight: 16 },
  hint: { fontFamily: 'Inter_400Regular', fontSize: 12, lineHeight: 17 },
  tiny: { fontFamily: 'Inter_600SemiBold', fontSize: 11, lineHeight: 14 },
});
export type TextVariant = keyof typeof typography;
