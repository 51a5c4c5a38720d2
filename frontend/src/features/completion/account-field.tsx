import { foldText } from '@millwright/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/src/components/chip';
import { Inline } from '@/src/components/inline';
import { TextField } from '@/src/components/text-field';

interface AccountFieldProps {
  field: 'cause' | 'actionTaken';
  value: string;
  onChange: (text: string) => void;
  /** How it was put on this asset before, newest first. */
  earlier?: readonly { text: string }[];
  error?: string;
}

const mostChips = 3;

/** A cause or an action. Earlier wording is a tap away, and adds to what is there instead of replacing it. */
export function AccountField({
  field,
  value,
  onChange,
  earlier = [],
  error,
}: AccountFieldProps): ReactElement {
  const { t } = useTranslation('completion');
  const offered = earlier.filter(({ text }) => !foldText(value).includes(foldText(text))).slice(0, mostChips);
  return (
    <>
      <TextField label={t(`review.${field}`)} value={value} onChangeText={onChange} error={error} />
      {offered.length > 0 && (
        <Inline>
          {offered.map(({ text }) => (
            <Chip
              key={text}
              icon="add"
              label={text}
              accessibilityLabel={t(`review.use.${field}`, { text })}
              onPress={() => onChange([value.trim(), text].filter(Boolean).join('; '))}
            />
          ))}
        </Inline>
      )}
    </>
  );
}
