import { expect, test } from '@playwright/test';
import { createAccount, createProperty } from '../support/account';
import { fillFields, getText, pressButton } from '../support/app';
import { failNextQuestion, MARKUP, openAdvisor } from '../support/community';

test('a question carries the portfolio summary and uses one of 30', async ({ page }) => {
  const account = await createAccount();
  await createProperty(account, { bondBalance: '1200000' });
  await openAdvisor(page, account);
  const request = page.waitForRequest('**/advisor');

  await pressButton(page, 'How is a trust taxed?');

  expect((await request).postDataJSON().portfolioSummary).toMatch(/Equity: R\s800,000/);
  await expect(getText(page, '29 of 30 questions left today')).toBeVisible();
});

test('a failed question is answered after Retry', async ({ page }) => {
  await openAdvisor(page, await createAccount());
  await failNextQuestion(page);
  await pressButton(page, 'How is a trust taxed?');
  await expect(getText(page, /can’t answer right now/)).toBeVisible();

  await pressButton(page, 'Retry');

  await expect(getText(page, /development stand-in/)).toBeVisible();
});

test('a long conversation scrolls to the latest answer', async ({ page }) => {
  const account = await createAccount();
  for (let index = 1; index <= 12; index += 1)
    await account.client.post('/advisor', { text: `Question ${index}` });
  await openAdvisor(page, account);
  await expect(getText(page, 'your question: Question 12')).toBeInViewport();

  await fillFields(page, { 'Ask a question': 'Question 13' });
  await pressButton(page, 'Send');

  await expect(getText(page, 'your question: Question 13')).toBeInViewport();
});

test('markup in an answer stays text', async ({ page }) => {
  const account = await createAccount();
  await account.client.post('/advisor', { text: MARKUP });

  await openAdvisor(page, account);

  await expect(getText(page, `your question: ${MARKUP}`)).toBeVisible();
  await expect(page).not.toHaveTitle('executed');
});
