import { StackActions, useNavigation } from '@react-navigation/native';
import { Notice } from '@/components/ui/Notice';
import { useIsLoaded, useRecords } from '@/hooks/records/useRecords';

/** For a form with a property field. Renders nothing once the account has a property. */
export function NoPropertiesNotice() {
  const navigation = useNavigation();
  const isLoaded = useIsLoaded('properties');
  const properties = useRecords('properties');
  if (!isLoaded || properties.length > 0) return null;
  return (
    <Notice
      tone="accent"
      message="You have no properties yet."
      action={{
        label: 'Add property',
        onPress: () => navigation.dispatch(StackActions.replace('PropertyForm')),
      }}
    />
  );
}
