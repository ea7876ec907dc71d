import { render } from '@testing-library/react-native';
import { nativeDatePicker, type DateRequest } from '@/lib/services/datePicker';

const mockReceiveProps = jest.fn();

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: (props: unknown) => mockReceiveProps(props),
  DateTimePickerAndroid: { open: (props: unknown) => mockReceiveProps(props) },
}));

function openPicker(request: DateRequest) {
  if (nativeDatePicker.presentation === 'dialog') nativeDatePicker.openDialog(request);
  else render(<nativeDatePicker.Calendar {...request} scheme="light" />);
  return mockReceiveProps.mock.lastCall[0];
}

it('opens on the given local day', () => {
  expect(openPicker({ value: '2027-03-01', onChange: jest.fn() }).value).toEqual(
    new Date(2027, 2, 1, 12),
  );
});

it.each([0, 23])('reports the local day of a choice at hour %d', (hour) => {
  const onChange = jest.fn();
  openPicker({ value: '2027-03-01', onChange }).onValueChange({}, new Date(2027, 3, 6, hour));
  expect(onChange).toHaveBeenCalledWith('2027-04-06');
});
