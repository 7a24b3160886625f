import { Onest_400Regular } from '@expo-google-fonts/onest/400Regular';
import { Onest_500Medium } from '@expo-google-fonts/onest/500Medium';
import { Onest_700Bold } from '@expo-google-fonts/onest/700Bold';
import { Onest_800ExtraBold } from '@expo-google-fonts/onest/800ExtraBold';
import { scaled } from './sizes';

export const fontFiles = { Onest_400Regular, Onest_500Medium, Onest_700Bold, Onest_800ExtraBold };

interface Face {
  fontFamily: keyof typeof fontFiles;
  fontSize: number;
  lineHeight: number;
}

function face(fontFamily: Face['fontFamily'], fontSize: number, lineHeight: number): Face {
  return { fontFamily, fontSize: scaled(fontSize), lineHeight: scaled(lineHeight) };
}

export const type = {
  display: face('Onest_800ExtraBold', 32, 40),
  title: face('Onest_800ExtraBold', 26, 32),
  headline: face('Onest_700Bold', 21, 27),
  heading: face('Onest_700Bold', 18, 24),
  subheading: face('Onest_700Bold', 16, 21),
  input: face('Onest_500Medium', 16, 21),
  strong: face('Onest_700Bold', 15, 20),
  label: face('Onest_500Medium', 15, 20),
  body: face('Onest_400Regular', 15, 21),
  action: face('Onest_700Bold', 14, 18),
  control: face('Onest_500Medium', 13, 18),
  caption: face('Onest_400Regular', 13, 18),
  badge: face('Onest_500Medium', 12, 16),
  tab: face('Onest_500Medium', 11, 14),
};

export type TextVariant = keyof typeof type;

/** How far the phone's "larger text" setting may enlarge our text. */
export const MAX_FONT_SCALE = 1.6;
