import { startTransition, useOptimistic, type ReactElement, type ReactNode } from 'react';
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
}

/** Shows each key at once, and lets the screen follow as it can. */
export function SearchField({ value, onChange, placeholder, trailing }: SearchFieldProps): ReactElement {
  const { t } = useTranslation();
  const [typed, setTyped] = useOptimistic(value);
  const type = (text: string): void =>
    startTransition(() => {
      setTyped(text);
      onChange(text);
    });
  return (
    <InputBox
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      value={typed}
      onChangeText={type}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={200}
      leading={<Icon name="search" color={colors.muted} />}
      trailing={
        <>
          {typed !== '' && (
            <IconButton plain icon="close-circle" label={t('clearSearch')} onPress={() => type('')} />
          )}
          {trailing}
        </>
      }
    />
  );
}
