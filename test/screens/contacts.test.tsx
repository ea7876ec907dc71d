import { Linking } from 'react-native';
import { MemoryServer } from '@test/support/memoryServer';
import { fillFields, openTab, pressButton, renderApp } from '@test/support/renderApp';

it('calls a contact that was just added', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(undefined);
  await renderApp(new MemoryServer());
  await openTab('More');
  await pressButton(/^Contacts/);
  await pressButton('Add first contact');
  await fillFields({ Name: 'City Plumbing', Phone: '011 555 0102' });
  await pressButton('Save contact');

  await pressButton('Call City Plumbing');

  expect(openUrl).toHaveBeenCalledWith('tel:0115550102');
});
