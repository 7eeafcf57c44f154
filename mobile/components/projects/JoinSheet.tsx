import { zodResolver } from '@hookform/resolvers/zod';
import { JOIN_CODE_LENGTH, tidyJoinCode, type ReceivedInvitation } from '@pestwork/core';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FailureNotice, FormSheet, FormTextField, useToast } from '@/components/common';
import { useServerCall } from '@/hooks/use-server';

// A mistyped length is caught here, where it does not count as a failed try.
const codeForm = (wrongLength: string) =>
  z.object({ code: z.string().overwrite(tidyJoinCode).length(JOIN_CODE_LENGTH, wrongLength) });

export function JoinSheet({ invitation, onClose }: { invitation?: ReceivedInvitation; onClose: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const toast = useToast();
  const { send, failure } = useServerCall('joinProject');
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeForm(t('joining.codeLength'))),
    defaultValues: { code: '' },
  });

  const join = handleSubmit(async (body) => {
    const result = await send({ body });
    if (!result.ok) return;
    const { id, name } = result.value.project;
    onClose();
    toast({ message: t('joining.joined', { project: name }) });
    navigation.navigate('Project', { projectId: id });
  });

  return (
    <FormSheet
      title={invitation?.projectName ?? t('joining.withCode')}
      submitLabel={t('joining.join')}
      onSubmit={join}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="code"
        label={t('joining.code')}
        hint={
          invitation ? t('joining.invitedCodeHint', { name: invitation.inviterName }) : t('joining.codeHint')
        }
        icon="key-variant"
        keyboardType="ascii-capable"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        autoFocus
        onSubmitEditing={() => join()}
      />
      <FailureNotice failure={failure} />
    </FormSheet>
  );
}
