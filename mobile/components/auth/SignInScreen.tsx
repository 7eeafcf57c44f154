import { zodResolver } from '@hookform/resolvers/zod';
import { limits, newAccountSchema, signInSchema } from '@pestwork/core';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { z } from 'zod';
import {
  Button,
  ConfirmDialog,
  emailInput,
  FailureNotice,
  FormTextField,
  Notice,
  Screen,
  Text,
} from '@/components/common';
import { useAttempt } from '@/hooks/use-attempt';
import { useExpiredEmail, useSessionActions } from '@/hooks/use-session';
import { FieldPicture } from './FieldPicture';

type Credentials = z.output<typeof signInSchema>;

export function SignInScreen() {
  const { t } = useTranslation();
  const { signIn } = useSessionActions();
  const expiredEmail = useExpiredEmail();
  const { attempt, isBusy, failure } = useAttempt();
  const [newcomer, setNewcomer] = useState<Credentials | null>(null);
  const { control, handleSubmit, setError, setFocus } = useForm({
    resolver: zodResolver(signInSchema),
    values: { email: expiredEmail ?? '', password: '' },
  });

  async function send(credentials: Credentials) {
    const result = await attempt(() => signIn(credentials));
    const isUnknown = !result.ok && result.failure.code === 'unknown_account';
    const canCreate = isUnknown && newAccountSchema.safeParse(credentials).success;
    setNewcomer(canCreate ? credentials : null);
    if (isUnknown && !canCreate) {
      setError('password', { message: t('signIn.tooShortForNew', { limit: limits.passwordMin }) });
    }
  }
  const submit = handleSubmit(send);

  return (
    <Screen>
      <View className="w-full max-w-[420px] grow justify-center gap-4 self-center">
        <FieldPicture />
        <View className="gap-1 py-1">
          <Text variant="display" role="heading" aria-level={1}>
            {t('common.appName')}
          </Text>
          <Text tone="secondary">{t('signIn.tagline')}</Text>
        </View>
        {expiredEmail !== null && <Notice message={t('signIn.expired')} />}
        <FormTextField
          control={control}
          name="email"
          label={t('signIn.email')}
          icon="email-outline"
          autoComplete="email"
          returnKeyType="next"
          onSubmitEditing={() => setFocus('password')}
          {...emailInput}
        />
        <FormTextField
          control={control}
          name="password"
          label={t('signIn.password')}
          icon="lock-outline"
          secureTextEntry
          autoComplete="current-password"
          returnKeyType="go"
          onSubmitEditing={() => submit()}
        />
        {failure?.code !== 'unknown_account' && <FailureNotice failure={failure} onRetry={submit} />}
        <Button label={t('signIn.submit')} onPress={submit} busy={isBusy} className="mt-1" />
        <Text variant="detail" tone="secondary" className="px-2 text-center">
          {failure?.code === 'wrong_password'
            ? t('signIn.forgotten')
            : t('signIn.newHere', { limit: limits.passwordMin })}
        </Text>
      </View>
      {newcomer && (
        <ConfirmDialog
          icon="account-plus-outline"
          title={t('signIn.createTitle')}
          message={t('signIn.createMessage', { email: newcomer.email })}
          confirmLabel={t('signIn.create')}
          onConfirm={() => send({ ...newcomer, createAccount: true })}
          onCancel={() => setNewcomer(null)}
        />
      )}
    </Screen>
  );
}
