import { zodResolver } from '@hookform/resolvers/zod';
import { JOIN_CODE_LENGTH, readJoinCode, type ReceivedInvitation } from '@pestwork/core';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FailureNotice, FormSheet, FormTextField } from '@/components/common';
import { useJoin } from './use-join';

// A mistyped length is caught here, where it does not count as a failed try.
const codeForm = (wrongLength: string) =>
  z.object({ code: z.string().overwrite(readJoinCode).length(JOIN_CODE_LENGTH, wrongLength) });

export function JoinSheet({ invitation, onClose }: { invitation?: ReceivedInvitation; onClose: () => void }) {
  const { t } = useTranslation();
  const { join, failure } = useJoin(onClose);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeForm(t('joining.codeLength'))),
    defaultValues: { code: '' },
  });

  const submit = handleSubmit(({ code }) => join({ code, invitationId: invitation?.id }));

  return (
    <FormSheet
      title={invitation?.projectName ?? t('joining.withCode')}
      submitLabel={t('joining.join')}
      onSubmit={submit}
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
        onSubmitEditing={() => submit()}
      />
      <FailureNotice failure={failure} />
    </FormSheet>
  );
}
