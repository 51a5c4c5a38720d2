import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Platform, View } from 'react-native';
import { IconButton } from '@/src/components/icon-button';
import { SelectField } from '@/src/components/select-field';
import { colors } from '@/src/theme/tokens';
import { describeValue, fromPickerDate, toPickerDate, type DateTimeInputProps } from './date-time-value';

export function DateTimeInput({
  mode,
  value,
  onChange,
  timeZone,
  clearable,
  ...field
}: DateTimeInputProps): ReactElement {
  const { t } = useTranslation('device');
  const [wheelsShown, setWheelsShown] = useState(false);
  const start = toPickerDate(value, mode, timeZone);
  const choose = (date: Date): void => onChange(fromPickerDate(date, mode, timeZone));

  // Android has no dialog for both, so the date's leads to the time's.
  function openAndroidDialog(step: 'date' | 'time', from: Date): void {
    DateTimePickerAndroid.open({
      mode: step,
      value: from,
      timeZoneName: timeZone,
      is24Hour: true,
      onValueChange: (_, date) =>
        step === 'date' && mode === 'datetime' ? openAndroidDialog('time', date) : choose(date),
    });
  }

  function open(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') return openAndroidDialog('date', start);
    // The wheels report only when turned, so what they first show must already be the value.
    if (!value) choose(start);
    setWheelsShown(!value || !wheelsShown);
  }

  return (
    <View>
      <SelectField
        {...field}
        value={value && describeValue(value, mode, timeZone)}
        placeholder={t(`choose.${mode}`)}
        icon="calendar-outline"
        onPress={open}
        trailing={
          clearable && value ? (
            <IconButton
              plain
              icon="close"
              label={t('clearField', { field: field.label })}
              onPress={() => onChange(undefined)}
            />
          ) : null
        }
      />
      {wheelsShown && value ? (
        <DateTimePicker
          testID="date-time-wheels"
          mode={mode}
          display="spinner"
          themeVariant="dark"
          accentColor={colors.green}
          value={start}
          timeZoneName={timeZone}
          onValueChange={(_, date) => choose(date)}
        />
      ) : null}
    </View>
  );
}
