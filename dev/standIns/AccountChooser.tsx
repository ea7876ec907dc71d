import Building2 from 'lucide-react-native/icons/building-2';
import Lock from 'lucide-react-native/icons/lock';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { createRef, useImperativeHandle, useState } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ListRow } from '@/components/ui/ListRow';
import { SheetFrame } from '@/components/ui/Sheet';
import { ThemeProvider } from '@/components/ui/ThemeProvider';
import type { IdentityProvider } from '@/lib/services/identityProvider';

// server/dev/demo/seed.py creates these accounts; the new member's is created at its first sign-in.
const TEST_ACCOUNTS = [
  {
    email: 'investor@example.com',
    icon: Building2,
    title: 'Investor',
    detail: 'A full demo portfolio',
  },
  {
    email: 'newcomer@example.com',
    icon: UserPlus,
    title: 'New member',
    detail: 'Starts with an empty account',
  },
  {
    email: 'lapsed@example.com',
    icon: Lock,
    title: 'Lapsed member',
    detail: 'No subscription, so read-only',
  },
  {
    email: 'moderator@example.com',
    icon: ShieldCheck,
    title: 'Moderator',
    detail: 'Reviews reported posts',
  },
];

const chooserRef = createRef<IdentityProvider>();

/** Opens AccountChooser in place of Google's page. Only the dev server accepts its tokens. */
export const testIdentityProvider: IdentityProvider = {
  requestIdToken: async () => (await chooserRef.current?.requestIdToken()) ?? null,
};

export function AccountChooser() {
  const scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [request, setRequest] = useState<{ resolve: (idToken: string | null) => void } | null>(
    null,
  );
  useImperativeHandle(chooserRef, () => ({
    requestIdToken: () => new Promise((resolve) => setRequest({ resolve })),
  }));

  function answerRequest(idToken: string | null): void {
    request?.resolve(idToken);
    setRequest(null);
  }

  if (!request) return null;
  return (
    <SafeAreaProvider style={StyleSheet.absoluteFill}>
      <KeyboardProvider>
        <ThemeProvider scheme={scheme}>
          <SheetFrame title="Choose a test account" onClose={() => answerRequest(null)}>
            <View className="px-4">
              {TEST_ACCOUNTS.map(({ email, ...row }) => (
                <ListRow key={email} {...row} onPress={() => answerRequest(`dev:${email}`)} />
              ))}
            </View>
          </SheetFrame>
        </ThemeProvider>
      </KeyboardProvider>
    </SafeAreaProvider>
  );
}
