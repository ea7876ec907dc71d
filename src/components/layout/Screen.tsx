import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { StatusBanner } from '@/components/sync/StatusBanner';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { ScreenBackground } from './ScreenBackground';

interface ScreenProps {
  title: string;
  actions?: ReactNode;
  children: ReactNode;
}

/** The frame of a tab's first screen. */
export function TabScreen({ title, actions, children }: ScreenProps) {
  return (
    <ScreenBackground>
      <View className="min-h-16 flex-row items-center gap-2 px-4 max-[359px]:gap-0.5">
        <Text
          variant="title"
          role="heading"
          numberOfLines={1}
          adjustsFontSizeToFit
          className="flex-1"
        >
          {title}
        </Text>
        {actions}
      </View>
      <StatusBanner />
      {children}
    </ScreenBackground>
  );
}

interface StackScreenProps extends ScreenProps {
  /** A modal screen has a close button in place of the back button. */
  isModal?: boolean;
  hasStatusBanner?: boolean;
}

/** The frame of a pushed screen. */
export function Screen({
  title,
  actions,
  isModal,
  hasStatusBanner = !isModal,
  children,
}: StackScreenProps) {
  const { goBack } = useNavigation();
  return (
    <ScreenBackground>
      <View className="min-h-16 flex-row items-center gap-2 px-4 max-[359px]:gap-0.5">
        <IconButton
          icon={isModal ? X : ChevronLeft}
          label={isModal ? 'Close' : 'Back'}
          onPress={goBack}
        />
        <Text
          variant="heading"
          role="heading"
          // A second line would split a single word.
          numberOfLines={title.includes(' ') ? 2 : 1}
          className="flex-1 text-center max-[359px]:text-[15px]"
        >
          {title}
        </Text>
        <View className="min-w-11 flex-row gap-2 max-[359px]:gap-0.5">{actions}</View>
      </View>
      {hasStatusBanner && <StatusBanner />}
      {children}
    </ScreenBackground>
  );
}
