import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While its route is on top, Android's Back calls onBack in place of leaving the screen. */
export function useBackHandler(onBack: () => void): void {
  // undefined on the screens before the navigator, such as Sign-in.
  const navigation = useContext(NavigationContext);

  const handleBack = useEffectEvent((): boolean => {
    if (navigation && !navigation.isFocused()) return false;
    onBack();
    return true;
  });

  // The newest subscription is called first, so subscribing again would overtake a later sheet.
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, []);
}
