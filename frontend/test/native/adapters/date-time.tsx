import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { DateTimeInput } from '@/src/device/date-time-input';
import '@/src/i18n';
import { openDialog } from '../hardware/date-dialogs';

/** Turns iOS's wheels, or answers each of Android's dialogs, and says which time zones they were shown in. */
async function choose(label: string, instant: string) {
  for (const action of ['dateSetAction', 'timeSetAction']) {
    openDialog.mockResolvedValueOnce({ action, timestamp: Date.parse(instant) });
  }
  await act(async () => fireEvent.press(screen.getByRole('button', { name: label })));
  if (Platform.OS === 'android') return openDialog.mock.calls.map(([options]) => options.timeZoneName);

  const wheels = screen.getByTestId('date-time-wheels');
  fireEvent(wheels, 'valueChange', {}, new Date(instant));
  return [wheels.props.timeZoneName];
}

describe('dates and times', () => {
  afterEach(() => openDialog.mockReset());

  test('a time is shown and chosen on the site’s clock, to the minute', async () => {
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
    const zones = await choose('Start: Thu 1 Jul 2027, 09:00', '2027-07-01T10:30:42.000Z');
    expect(zones).toEqual(Array(Platform.OS === 'android' ? 2 : 1).fill('Europe/London'));
    expect(onChange.mock.calls).toEqual([['2027-07-01T10:30:00.000Z']]);
  });

  test('a date is the site’s, even where it is already tomorrow there', async () => {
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
    await choose('Due: Thu 1 Jul 2027', '2027-07-04T20:00:00.000Z');
    expect(onChange.mock.calls).toEqual([['2027-07-05']]);
  });
});
