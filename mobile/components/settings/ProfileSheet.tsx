import { useTranslation } from 'react-i18next';
import { useProfileForm } from '@/components/auth/use-profile-form';
import { FormSheet, useToast } from '@/components/common';

export function ProfileSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const toast = useToast();
  const { fields, save, isDirty } = useProfileForm(() => {
    toast({ message: t('profile.saved') });
    onClose();
  });
  return (
    <FormSheet
      title={t('profile.title')}
      submitLabel={t('common.save')}
      onSubmit={save}
      onClose={onClose}
      isDirty={isDirty}
    >
      {fields}
    </FormSheet>
  );
}
