import Octicons from '@expo/vector-icons/Octicons';

export const FONT_FILES = {
  ...Octicons.font,
  'Inter-Regular': require('../../../../assets/fonts/Inter-Regular.ttf'),
  'Inter-Medium': require('../../../../assets/fonts/Inter-Medium.ttf'),
  'Inter-SemiBold': require('../../../../assets/fonts/Inter-SemiBold.ttf'),
  'Inter-Bold': require('../../../../assets/fonts/Inter-Bold.ttf'),
  'Newsreader-Light': require('../../../../assets/fonts/Newsreader-Light.ttf'),
};
