import { fromSiteClock, siteClock } from '@millwright/domain';
import { useState, type CSSProperties, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Field } from '@/src/components/field';
import { IconButton } from '@/src/components/icon-button';
import { inputStyles } from '@/src/components/input-box';
import { colors, radii, sizes, spacing, typeScale } from '@/src/theme/tokens';
import type { DateTimeInputProps } from './date-time-value';

/** While a year is being typed, the browser reports 0002, 0020 and 0202 as dates. */
const FINISHED_YEAR = /^[1-9]\d{3}-/;

export function DateTimeInput({
  label,
  mode,
  value,
  onChange,
  timeZone,
  clearable,
  error,
  hint,
  testID,
}: DateTimeInputProps): ReactElement {
  const { t } = useTranslation('device');
  const [typing, setTyping] = useState<string>();
  const dateOnly = mode === 'date';
  const settled = value && !dateOnly ? siteClock(value, timeZone).format('YYYY-MM-DDTHH:mm') : value;

  function change(text: string): void {
    setTyping(text);
    if (!FINISHED_YEAR.test(text)) onChange(undefined);
    else onChange(dateOnly ? text : fromSiteClock(text, timeZone));
  }

  return (
    <Field label={label} error={error} hint={hint}>
      <View style={[inputStyles.box, Boolean(error) && inputStyles.invalid]}>
        <input
          type={dateOnly ? 'date' : 'datetime-local'}
          max={dateOnly ? '9999-12-31' : '9999-12-31T23:59'}
          aria-label={label}
          aria-invalid={Boolean(error)}
          data-testid={testID}
          value={typing ?? settled ?? ''}
          onChange={(event) => change(event.target.value)}
          onBlur={() => setTyping(undefined)}
          style={inputStyle}
        />
        {clearable && value ? (
          <IconButton
            plain
            icon="close"
            label={t('clearField', { field: label })}
            onPress={() => onChange(undefined)}
          />
        ) : null}
      </View>
    </Field>
  );
}

const inputStyle: CSSProperties = {
  flex: 1,
  minWidth: 0,
  minHeight: sizes.target,
  boxSizing: 'border-box',
  padding: `0 ${spacing.md}px`,
  border: 0,
  borderRadius: radii.md,
  outlineColor: colors.green,
  background: 'none',
  color: colors.text,
  colorScheme: 'dark',
  fontFamily: '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
  fontSize: typeScale.body.fontSize,
};
