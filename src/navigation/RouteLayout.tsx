import { PortalProvider } from '@gorhom/portal';
import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { ToastOutlet } from '@/components/ui/Toast';

/** Each route hosts its own sheets and toast, because a native modal covers views outside it. */
export function RouteLayout({ children }: { children: ReactNode }) {
  const isFocused = useIsFocused();
  return (
    <View aria-hidden={!isFocused} className="flex-1">
      <PortalProvider>
        <View collapsable={false} className="flex-1">
          {children}
        </View>
        {isFocused && <ToastOutlet />}
      </PortalProvider>
    </View>
  );
}
