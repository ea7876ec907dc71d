import { screen } from '@testing-library/react-native';
import { MemoryServer } from '@test/support/memoryServer';
import { fillFields, openTab, pressButton, renderApp } from '@test/support/renderApp';

it('repeats a post with the same id after a lost response', async () => {
  const server = new MemoryServer();
  const sentIds: string[] = [];
  server.handlers.set('GET /posts', () => [200, { items: [], nextCursor: null }]);
  server.handlers.set('POST /posts', ({ data }) => {
    sentIds.push(JSON.parse(data).id);
    server.dropsNextResponse = sentIds.length === 1;
    return [200, JSON.parse(data)];
  });
  await renderApp(server);
  await openTab('More');
  await pressButton(/^Community/);
  await pressButton('Write first post');
  await fillFields({ 'Your post': 'Hello' });
  await pressButton('Post');
  await screen.findByText(/We couldn’t reach Deedbook/);

  await pressButton('Post');

  expect(sentIds).toEqual([sentIds[0], sentIds[0]]);
});

it.each([
  [false, 0],
  [true, 1],
])('with isModerator=%s, More has %i Moderation rows', async (isModerator, expectedCount) => {
  await renderApp(new MemoryServer({}, { isModerator }));

  await openTab('More');

  expect(screen.queryAllByText('Moderation')).toHaveLength(expectedCount);
});
