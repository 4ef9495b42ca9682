import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button, Platform } from 'react-native';

import { DatePicker } from './DatePicker';

function renderOpenPicker() {
  const onChange = jest.fn();
  render(
    <DatePicker
      label="Bought on"
      value="2027-01-10"
      locale="en-US"
      colorScheme="light"
      accentColor="navy"
      onChange={onChange}
    >
      {(openPicker) => <Button title="Jan 10, 2027" onPress={openPicker} />}
    </DatePicker>,
  );
  fireEvent.press(screen.getByRole('button'));
  return onChange;
}

afterEach(() => jest.restoreAllMocks());

it('reports the local date picked in the iOS calendar', () => {
  const onChange = renderOpenPicker();
  const timestamp = new Date(2026, 11, 31, 23, 30).getTime();

  fireEvent(screen.getByLabelText('Bought on'), 'change', { nativeEvent: { timestamp } });

  expect(onChange).toHaveBeenCalledWith('2026-12-31');
});

it('closes the iOS calendar when the field is pressed again', () => {
  renderOpenPicker();

  fireEvent.press(screen.getByRole('button'));

  expect(screen.queryByLabelText('Bought on')).toBeNull();
});

it('reports the local date picked in the Android dialog', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementation(({ onValueChange }) => onValueChange({}, new Date(2027, 0, 2, 0, 30)));

  expect(renderOpenPicker()).toHaveBeenCalledWith('2027-01-02');
});
