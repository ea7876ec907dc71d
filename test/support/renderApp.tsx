import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';
import { App } from '@/App';
import { createServerBilling } from '@/lib/services/billing';
import type { DateRequest } from '@/lib/services/datePicker';
import type { Services } from '@/lib/services/types';
import { createMediaServices } from './mediaServices';
import type { MemoryServer } from './memoryServer';
import { TestPhone } from './testPhone';

const openDateDialog = jest.fn<void, [DateRequest]>();

export function createSharingMock() {
  return {
    shareContent: jest.fn(),
    shareFile: jest.fn(),
    shareDownload: jest.fn(),
    streamToFile: jest.fn(),
    removeFiles: jest.fn(),
  };
}

/** Runs action, then the promises that it started. */
export async function runAction(action: () => unknown = () => undefined): Promise<void> {
  await act(async () => {
    action();
    await new Promise((resolve) => setTimeout(resolve));
  });
}

/** Renders the whole app, with its real store and navigation, on stand-in services. */
export async function renderApp(
  server: MemoryServer,
  { phone = new TestPhone(server), ...overrides }: Partial<Services> & { phone?: TestPhone } = {},
): Promise<TestPhone> {
  const services: Services = {
    ...phone.services,
    ...createMediaServices(),
    createBilling: createServerBilling,
    datePicker: { presentation: 'dialog', openDialog: openDateDialog },
    deviceUnlock: { requestUnlock: async () => 'unlocked' },
    generateId: randomUUID,
    identityProvider: { requestIdToken: async () => 'id-token' },
    printing: { createPdf: async () => 'file:///report.pdf' },
    sharing: createSharingMock(),
    ...overrides,
  };
  render(<App services={services} />);
  await runAction();
  await runAction();
  return phone;
}

/** Presses the last match, which is the topmost when a sheet is open. */
async function pressControl(role: string, name: string | RegExp): Promise<void> {
  const controls = await screen.findAllByRole(role, { name });
  await runAction(() => fireEvent.press(controls[controls.length - 1]));
}

export const pressButton = (name: string | RegExp) => pressControl('button', name);
export const chooseRadio = (name: string | RegExp) => pressControl('radio', name);
export const openTab = (name: string) => pressControl('tab', name);

export async function fillFields(valuesByLabel: Record<string, string>): Promise<void> {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    const input = await screen.findByLabelText(label);
    await runAction(() => fireEvent.changeText(input, value));
  }
}

export async function selectOption(label: string, value: string): Promise<void> {
  if (Platform.OS === 'ios') await pressButton(new RegExp(`^${label}: `));
  const picker = screen
    .UNSAFE_getAllByType(Picker)
    .findLast(({ props }) => props.accessibilityLabel === label);
  await runAction(() => picker!.props.onValueChange(value));
  if (Platform.OS === 'ios') await pressButton('Done');
}

export async function chooseDate(label: string, date: string): Promise<void> {
  openDateDialog.mockImplementationOnce(({ onChange }) => onChange(date));
  await pressButton(new RegExp(`^${label}: `));
}
