import { screen } from '@testing-library/react-native';
import { buildArticle } from '@test/support/learnBuilders';
import { MemoryServer } from '@test/support/memoryServer';
import { openTab, pressButton, renderApp, runAction } from '@test/support/renderApp';

function createServer(body: string) {
  const server = new MemoryServer();
  const article = buildArticle({ body });
  server.handlers.set('GET /articles', () => [200, [article]]);
  return server;
}

async function openArticle() {
  await openTab('More');
  await pressButton(/^Learn/);
  await pressButton(/^Net yield/);
}

it('opens a cached article after an offline restart', async () => {
  const server = createServer('Subtract the **running costs** first.');
  const phone = await renderApp(server);
  await openArticle();
  await runAction(screen.unmount);
  phone.setOnline(false);

  await renderApp(server, { phone });
  await openArticle();

  expect(screen.getByText('Subtract the running costs first.')).toBeOnTheScreen();
});

it('makes only an https address a link', async () => {
  await renderApp(
    createServer('[Source](https://example.com) [Script](javascript:void) [App](deedbook://a)'),
  );

  await openArticle();

  expect(screen.getByRole('link')).toHaveTextContent('Source');
});

it('shows HTML and punctuation as typed', async () => {
  const body = `Rates & "levies" aren't <b>fixed</b>: ~5%-~7% < 10%`;
  await renderApp(createServer(body));

  await openArticle();

  expect(screen.getByText(body)).toBeOnTheScreen();
});
