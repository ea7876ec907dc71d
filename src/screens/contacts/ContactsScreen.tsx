import ContactRound from 'lucide-react-native/icons/contact-round';
import Plus from 'lucide-react-native/icons/plus';
import { ContactRow } from '@/components/contacts/ContactRow';
import { Screen } from '@/components/layout/Screen';
import { ScreenList } from '@/components/layout/ScreenContent';
import { FirstLoad } from '@/components/sync/FirstLoad';
import { Button } from '@/components/ui/Button';
import { ListCardSlice } from '@/components/ui/Card';
import { ChipRow, ChoiceChips } from '@/components/ui/Chip';
import { EmptyState } from '@/components/ui/EmptyState';
import { NoMatches } from '@/components/ui/NoMatches';
import { AddButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import { useContactFilter } from '@/hooks/contacts/useContactFilter';
import { useIsLoaded } from '@/hooks/records/useRecords';
import type { ScreenProps } from '@/navigation/routes';

function ContactsEmptyState({
  hasContacts,
  onShowAll,
  onAdd,
}: {
  hasContacts: boolean;
  onShowAll: () => void;
  onAdd: () => void;
}) {
  if (!useIsLoaded('contacts')) return <FirstLoad heights={[290]} />;
  if (hasContacts)
    return (
      <NoMatches
        title="No matching contacts"
        message="Search by name, role, number or property."
        onShowAll={onShowAll}
      />
    );
  return (
    <EmptyState
      icon={ContactRound}
      title="Who do you call?"
      message="Keep your tenants, agents and tradespeople one tap away."
    >
      <Button icon={Plus} label="Add first contact" onPress={onAdd} />
    </EmptyState>
  );
}

export function ContactsScreen({ navigation }: ScreenProps<'Contacts'>) {
  const { contacts, hasContacts, roleOptions, roleKey, selectRole, query, setQuery, clearFilters } =
    useContactFilter();
  const openForm = (): void => navigation.navigate('ContactForm');

  return (
    <Screen title="Contacts" actions={<AddButton label="Add contact" onPress={openForm} />}>
      <ScreenList
        header={
          hasContacts && (
            <>
              <SearchField label="Search contacts" query={query} onSearch={setQuery} />
              {roleOptions.length > 0 && (
                <ChipRow>
                  <ChoiceChips
                    options={[{ value: undefined, label: 'All' }, ...roleOptions]}
                    value={roleKey}
                    onChange={selectRole}
                  />
                </ChipRow>
              )}
            </>
          )
        }
        data={contacts}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => (
          <ListCardSlice isFirst={index === 0} isLast={index === contacts.length - 1}>
            <ContactRow contact={item} />
          </ListCardSlice>
        )}
        ListEmptyComponent={
          <ContactsEmptyState hasContacts={hasContacts} onShowAll={clearFilters} onAdd={openForm} />
        }
      />
    </Screen>
  );
}
