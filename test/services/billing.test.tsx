import axios from 'axios';
import { openBrowserAsync } from 'expo-web-browser';
import { createServerBilling } from '@/lib/services/billing';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

const CHECKOUT_URL = 'https://checkout.example/?reference=1';
const client = axios.create();
jest.spyOn(client, 'get').mockImplementation(async (path) => ({
  data: path === '/billing/checkout' ? { url: CHECKOUT_URL } : { subscription: 'none' },
}));

it("opens the server's checkout address", async () => {
  await createServerBilling(client).purchase();
  expect(openBrowserAsync).toHaveBeenCalledWith(CHECKOUT_URL);
});

it("reports the server's status after the checkout closes", async () => {
  expect(await createServerBilling(client).purchase()).toBe('none');
});
