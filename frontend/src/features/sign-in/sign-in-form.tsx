import { zodResolver } from '@hookform/resolvers/zod';
import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';
import { Box } from '@/src/components/box';
import { Button } from '@/src/components/button';
import { Card } from '@/src/components/card';
import { FormTextField } from '@/src/components/form-text-field';
import { IconButton } from '@/src/components/icon-button';
import { Notice } from '@/src/components/notice';
import { Text } from '@/src/components/text';
import { useSession } from '@/src/data/session';
import { signIn } from '@/src/data/session-actions';
import { i18n } from '@/src/i18n';
import { spacing } from '@/src/theme/tokens';

const credentials = z.object({
  email: z
    .string()
    .trim()
    .regex(/^\S+@\S+$/, i18n.t('signIn:errors.email')),
  password: z.string().min(1, i18n.t('signIn:errors.password')),
  serverUrl: z.string().trim().min(1, i18n.t('signIn:errors.server')),
});

export function SignInForm(): ReactElement {
  const { t } = useTranslation('signIn');
  const { serverUrl, lastEmail = '', notice } = useSession();
  const [revealed, setRevealed] = useState(false);
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    resolver: zodResolver(credentials),
    defaultValues: { email: lastEmail, password: '', serverUrl },
  });

  const send = handleSubmit(async (values) => {
    const result = await signIn(values);
    if (!result.ok) setError(result.field, { message: result.message });
  });
  const submit = (): void => {
    if (!formState.isSubmitting) void send();
  };

  return (
    <Box style={styles.form}>
      <Box>
        <Text variant="title" role="heading">
          {t('title')}
        </Text>
        <Text tone="neutral">{t('tagline')}</Text>
      </Box>
      {notice && <Notice tone="warning" title={t(`${notice}.title`)} message={t(`${notice}.message`)} />}
      <Card style={styles.fields}>
        <FormTextField
          control={control}
          name="email"
          kind="email"
          label={t('email')}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('password')}
        />
        <FormTextField
          control={control}
          name="password"
          kind="password"
          label={t('password')}
          secureTextEntry={!revealed}
          enterKeyHint="go"
          onSubmitEditing={submit}
          trailing={
            <IconButton
              plain
              icon={revealed ? 'eye-off-outline' : 'eye-outline'}
              label={t(revealed ? 'hidePassword' : 'showPassword')}
              onPress={() => setRevealed(!revealed)}
            />
          }
        />
        <FormTextField
          control={control}
          name="serverUrl"
          kind="url"
          label={t('server')}
          hint={t('serverHint')}
          placeholder={t('serverExample')}
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
      </Card>
      <Button label={t('submit')} onPress={submit} busy={formState.isSubmitting} />
    </Box>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  fields: { gap: spacing.lg, padding: spacing.lg },
});
