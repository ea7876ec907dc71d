import { screen } from '@testing-library/react-native';
import { MemoryServer } from '@test/support/memoryServer';
import { fillFields, openTab, pressButton, renderApp } from '@test/support/renderApp';

const QUESTION = 'What is a net yield?';

async function askWithFailure(status: number) {
  const server = new MemoryServer();
  const handleQuestion = jest.fn().mockReturnValue([status]);
  server.handlers.set('GET /advisor/messages', () => [200, []]);
  server.handlers.set('POST /advisor', handleQuestion);
  await renderApp(server);
  await openTab('Tools');
  await pressButton(/^Ask the advisor/);
  await fillFields({ 'Ask a question': QUESTION });
  await pressButton('Send');
  return handleQuestion;
}

it('retries the same question after a 503', async () => {
  const handleQuestion = await askWithFailure(503);

  await pressButton('Retry');

  const sentTexts = handleQuestion.mock.calls.map(([{ data }]) => JSON.parse(data).text);
  expect(sentTexts).toEqual([QUESTION, QUESTION]);
});

it('explains the daily limit after a 429', async () => {
  await askWithFailure(429);

  expect(await screen.findByText('You’ve used all of today’s questions.')).toBeOnTheScreen();
});

it('opens the paywall after a 402', async () => {
  await askWithFailure(402);

  expect(await screen.findByText('Keep your books up to date')).toBeOnTheScreen();
});
