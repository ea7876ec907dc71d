import { useNavigation } from '@react-navigation/native';
import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { memo } from 'react';
import { Linking, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { buildCallUrl, buildMailUrl, getInitials } from '@/domain/contacts/contacts';
import { joinDetails } from '@/domain/text';
import { useRecord } from '@/hooks/records/useRecords';
import { useShowToast } from '@/hooks/useToast';
import type { Contact } from '@/lib/api/types';

export const ContactRow = memo(function ContactRow({ contact }: { contact: Contact }) {
  const { navigate } = useNavigation();
  const showToast = useShowToast();
  const { name, role, phone, email } = contact;
  const property = useRecord('properties', contact.propertyId);
  const callUrl = buildCallUrl(phone);

  const openUrl = (url: string, failureMessage: string): Promise<void> =>
    Linking.openURL(url).catch(() => showToast({ message: failureMessage, isError: true }));

  return (
    <View className="flex-row items-center gap-1.5">
      <View className="flex-1">
        <ListRow
          leading={
            <View
              aria-hidden
              className="h-10 w-10 items-center justify-center rounded-full bg-primary-soft max-[359px]:hidden"
            >
              <Text variant="captionStrong" color="primary" maxFontSizeMultiplier={1.2}>
                {getInitials(name)}
              </Text>
            </View>
          }
          title={name}
          detail={joinDetails(role, property?.name) || phone || email}
          trailing={null}
          onPress={() => navigate('ContactForm', { draft: contact })}
        />
      </View>
      {email !== '' && (
        <IconButton
          icon={Mail}
          variant="neutral"
          label={`E-mail ${name}`}
          onPress={() =>
            openUrl(buildMailUrl(email), `No mail app opened. The address is ${email}.`)
          }
        />
      )}
      {callUrl !== null && (
        <IconButton
          icon={Phone}
          variant="neutral"
          label={`Call ${name}`}
          onPress={() => openUrl(callUrl, `The call didn’t start. The number is ${phone}.`)}
        />
      )}
    </View>
  );
});
