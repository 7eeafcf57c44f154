import { zodResolver } from '@hookform/resolvers/zod';
import { limits, passwordChangeSchema } from '@pestwork/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FailureNotice, FormSheet, FormTextField, useToast } from '@/components/common';
import { useServerCall } from '@/hooks/use-server';

export function PasswordSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { send, failure } = useServerCall('changePassword');
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(passwordChangeSchema),
    defaultValues: { currentPassword: '', newPassword: '' },
  });

  const change = handleSubmit(async (body) => {
    const result = await send({ body });
    if (result.ok) {
      toast({ message: t('settings.passwordChanged') });
      onClose();
    } else if (result.failure.code === 'current_password_wrong') {
      setError('currentPassword', { message: t('failures.current_password_wrong') });
    }
  });

  return (
    <FormSheet
      title={t('settings.changePassword')}
      submitLabel={t('common.save')}
      onSubmit={change}
      onClose={onClose}
      isDirty={formState.isDirty}
    >
      <FormTextField
        control={control}
        name="currentPassword"
        label={t('settings.currentPassword')}
        secureTextEntry
        autoComplete="current-password"
      />
      <FormTextField
        control={control}
        name="newPassword"
        label={t('settings.newPassword')}
        hint={t('settings.newPasswordHint', { limit: limits.passwordMin })}
        secureTextEntry
        autoComplete="new-password"
      />
      {failure?.code !== 'current_password_wrong' && <FailureNotice failure={failure} />}
    </FormSheet>
  );
}
