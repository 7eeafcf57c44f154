import { zodResolver } from '@hookform/resolvers/zod';
import { profileSchema } from '@pestwork/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FailureNotice, FormTextField } from '@/components/common';
import { useAttempt } from '@/hooks/use-attempt';
import { useSessionActions } from '@/hooks/use-session';
import { useUser } from '@/hooks/use-user';

/** The profile's fields and their saving, for first set-up and for Settings. */
export function useProfileForm(onSaved?: () => void) {
  const { t } = useTranslation();
  const { saveProfile } = useSessionActions();
  const user = useUser();
  const { attempt, failure } = useAttempt();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(profileSchema),
    defaultValues: {
      displayName: user?.displayName ?? '',
      organisation: user?.organisation ?? '',
      operatorRegNo: user?.operatorRegNo ?? '',
    },
  });

  const save = handleSubmit(async (profile) => {
    const result = await attempt(() => saveProfile(profile));
    if (result.ok) onSaved?.();
  });

  const fields = (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('profile.displayName')}
        autoComplete="name"
      />
      <FormTextField control={control} name="organisation" label={t('profile.organisation')} optional />
      <FormTextField
        control={control}
        name="operatorRegNo"
        label={t('profile.operatorRegNo')}
        hint={t('profile.operatorRegNoHint')}
        autoCorrect={false}
        optional
      />
      <FailureNotice failure={failure} />
    </>
  );

  return { fields, save, isDirty: formState.isDirty };
}
