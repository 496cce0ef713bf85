import Ionicons from '@expo/vector-icons/Ionicons';

// scripts/subsetFonts.js writes these files during `npm ci`.
export const FONT_ASSETS = {
  Inter_500Medium: require('../../assets/fonts/Inter_500Medium.ttf'),
  Inter_600SemiBold: require('../../assets/fonts/Inter_600SemiBold.ttf'),
  Inter_800ExtraBold: require('../../assets/fonts/Inter_800ExtraBold.ttf'),
  ...Ionicons.font,
};
