import { zodResolver } from '@hookform/resolvers/zod';
import { emailField, type Invitation } from '@pestwork/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { emailInput, FailureNotice, FormSheet, FormTextField } from '@/components/common';
import { useServerCall } from '@/hooks/use-server';

const addressForm = z.object({ email: emailField });

interface Props {
  projectId: string;
  onInvited: (invitation: Invitation) => void;
  onClose: () => void;
}

export function InviteSheet({ projectId, onInvited, onClose }: Props) {
  const { t } = useTranslation();
  const { send, failure } = useServerCall('invite');
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(addressForm),
    defaultValues: { email: '' },
  });

  const invite = handleSubmit(async (body) => {
    const result = await send({ projectId, body });
    if (result.ok) onInvited(result.value.invitation);
  });

  return (
    <FormSheet
      title={t('members.inviteByEmail')}
      submitLabel={t('members.invite')}
      onSubmit={invite}
      onClose={onClose}
      isDirty={formState.isDirty}
    >
      <FormTextField
        control={control}
        name="email"
        label={t('signIn.email')}
        hint={t('members.emailHint')}
        autoFocus
        onSubmitEditing={() => invite()}
        {...emailInput}
      />
      <FailureNotice failure={failure} />
    </FormSheet>
  );
}
