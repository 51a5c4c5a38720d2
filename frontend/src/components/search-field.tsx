import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { colors } from '@/src/theme/tokens';
import { Icon } from './icon';
import { IconButton } from './icon-button';
import { InputBox } from './input-box';

export interface SearchFieldProps {
  value: string;
  onChange: (value: string) => void;
  placeholder: string;
  trailing?: ReactNode;
  autoFocus?: boolean;
}

export function SearchField({
  value,
  onChange,
  placeholder,
  trailing,
  autoFocus,
}: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={value}
      onChangeText={onChange}
      autoFocus={autoFocus}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={200}
      leading={<Icon name="search" color={colors.muted} />}
      trailing={
        <>
          {value !== '' && (
            <IconButton plain icon="close-circle" label={t('clearSearch')} onPress={() => onChange('')} />
          )}
          {trailing}
        </>
      }
    />
  );
}
