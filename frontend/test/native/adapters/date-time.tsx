import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeInput } from '@/src/device/date-time-input';
import '@/src/i18n';

/** Turns iOS's wheels, or answers each of Android's dialogs, and says which time zones they were shown in. */
function choose(label: string, instant: string) {
  const zones: unknown[] = [];
  if (Platform.OS === 'android') {
    jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(({ timeZoneName, onValueChange }) => {
      zones.push(timeZoneName);
      onValueChange!({} as never, new Date(instant));
    });
  }
  fireEvent.press(screen.getByRole('button', { name: label }));
  if (Platform.OS === 'ios') {
    const wheels = screen.getByTestId('date-time-wheels');
    zones.push(wheels.props.timeZoneName);
    fireEvent(wheels, 'valueChange', {}, new Date(instant));
  }
  return zones;
}

describe('dates and times', () => {
  test('a time is shown and chosen on the site’s clock, to the minute', () => {
    const onChange = jest.fn();
    render(
      <DateTimeInput
        label="Start"
        mode="datetime"
        value="2027-07-01T08:00:00.000Z"
        timeZone="Europe/London"
        onChange={onChange}
      />,
    );
    const zones = choose('Start: Thu 1 Jul 2027, 09:00', '2027-07-01T10:30:42.000Z');
    expect(zones).toEqual(Array(Platform.OS === 'android' ? 2 : 1).fill('Europe/London'));
    expect(onChange.mock.calls).toEqual([['2027-07-01T10:30:00.000Z']]);
  });

  test('a date is the site’s, even where it is already tomorrow there', () => {
    const onChange = jest.fn();
    render(
      <DateTimeInput
        label="Due"
        mode="date"
        value="2027-07-01"
        timeZone="Pacific/Auckland"
        onChange={onChange}
      />,
    );
    choose('Due: Thu 1 Jul 2027', '2027-07-04T20:00:00.000Z');
    expect(onChange.mock.calls).toEqual([['2027-07-05']]);
  });
});
