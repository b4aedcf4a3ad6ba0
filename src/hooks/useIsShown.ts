import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import { afterFrame } from '@/lib/delay';

/** Whether the screen is on top. It follows a frame late, so a change of screen redraws only the new one. */
export function useIsShown(): boolean {
  const navigation = useNavigation();
  const [isShown, setShown] = useState(navigation.isFocused);
  useEffect(() => {
    const follow = (): void => void afterFrame().then(() => setShown(navigation.isFocused()));
    const stops = [navigation.addListener('focus', follow), navigation.addListener('blur', follow)];
    return () => stops.forEach((stop) => stop());
  }, [navigation]);
  return isShown;
}
