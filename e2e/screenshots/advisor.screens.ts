import { test } from '@playwright/test';
import { createAccount, createProperty, signIn } from '../support/account';
import { fillFields, pressButton } from '../support/app';
import { captureScreen } from '../support/capture';
import { failNextQuestion, openAdvisor } from '../support/community';

test('advisor', async ({ page }) => {
  const account = await createAccount();
  await createProperty(account);
  await openAdvisor(page, account);
  await captureScreen(page, 'advisor-empty');
  await failNextQuestion(page);
  await pressButton(page, 'How is a trust taxed?');
  await captureScreen(page, 'advisor-retry');
  await pressButton(page, 'Retry');
  await fillFields(page, { 'Ask a question': 'Should I sell Oak House?' });
  await pressButton(page, 'Send');
  await captureScreen(page, 'advisor');
  await pressButton(page, 'Back');
  await captureScreen(page, 'advisor-card');
});

test('advisor without a subscription', async ({ page }) => {
  await openAdvisor(page, await signIn('lapsed@example.com'));
  await captureScreen(page, 'advisor-read-only');
  await pressButton(page, 'What’s shared');
  await captureScreen(page, 'advisor-summary');
});
