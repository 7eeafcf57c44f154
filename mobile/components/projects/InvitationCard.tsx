import type { ReceivedInvitation } from '@pestwork/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Card, ConfirmDialog, Text } from '@/components/common';
import { useServerCall } from '@/hooks/use-server';

export function InvitationCard({
  invitation,
  onAccept,
}: {
  invitation: ReceivedInvitation;
  onAccept: () => void;
}) {
  const { t } = useTranslation();
  const [declining, setDeclining] = useState(false);
  const { send, failure, clearFailure } = useServerCall('declineInvitation');

  function close() {
    setDeclining(false);
    clearFailure();
  }

  async function decline() {
    if ((await send({ invitationId: invitation.id })).ok) close();
  }

  return (
    <Card className="gap-0.5">
      <Text variant="label">{t('joining.invitedBy', { name: invitation.inviterName })}</Text>
      <Text variant="heading">{invitation.projectName}</Text>
      <View className="mt-2.5 flex-row gap-2">
        <Button
          variant="outline"
          size="small"
          className="flex-1"
          label={t('joining.decline')}
          onPress={() => setDeclining(true)}
        />
        <Button size="small" className="flex-1" label={t('joining.accept')} onPress={onAccept} />
      </View>
      <ConfirmDialog
        visible={declining}
        danger
        icon="email-remove-outline"
        title={t('joining.declineTitle')}
        message={t('joining.declineMessage', { project: invitation.projectName })}
        confirmLabel={t('joining.decline')}
        failure={failure}
        onConfirm={decline}
        onCancel={close}
      />
    </Card>
  );
}
