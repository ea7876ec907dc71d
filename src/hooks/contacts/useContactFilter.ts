import { useMemo, useState } from 'react';
import { sortByName } from '@/domain/arrays';
import type { Option } from '@/domain/forms/fields';
import { createSearchMatcher, joinDetails } from '@/domain/text';
import { useHiddenRecordToast } from '@/hooks/records/useHiddenRecordToast';
import { useRecords, useRecordsById } from '@/hooks/records/useRecords';

export function useContactFilter() {
  const allContacts = useRecords('contacts');
  const propertiesById = useRecordsById('properties');
  const [query, setQuery] = useState('');
  const [selectedRoleKey, selectRole] = useState<string>();

  // A role's key is its lower-case text, so "plumber" and "Plumber" share a chip.
  const roleOptions = useMemo((): Option<string>[] => {
    const rolesByKey = new Map(
      allContacts.filter(({ role }) => role).map(({ role }) => [role.toLowerCase(), role]),
    );
    return [...rolesByKey].sort().map(([value, label]) => ({ value, label }));
  }, [allContacts]);
  const roleKey = roleOptions.find(({ value }) => value === selectedRoleKey)?.value;

  const contacts = useMemo(() => {
    const matchesQuery = createSearchMatcher(query);
    return sortByName(allContacts).filter(({ name, role, phone, email, propertyId }) => {
      const propertyName = propertiesById.get(propertyId ?? '')?.name;
      const text = joinDetails(name, role, phone, phone.replace(/\D/g, ''), email, propertyName);
      return (!roleKey || role.toLowerCase() === roleKey) && matchesQuery(text);
    });
  }, [allContacts, propertiesById, query, roleKey]);

  function clearFilters(): void {
    selectRole(undefined);
    setQuery('');
  }

  useHiddenRecordToast('contacts', {
    isListed: (contact) => contacts.some(({ id }) => id === contact.id),
    revealRecord: clearFilters,
  });

  return {
    contacts,
    hasContacts: allContacts.length > 0,
    roleOptions,
    roleKey,
    selectRole,
    query,
    setQuery,
    clearFilters,
  };
}
