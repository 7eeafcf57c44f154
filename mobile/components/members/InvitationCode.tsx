import { joinLink, type Invitation } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FailureNotice, Text, useToast } from '@/components/common';
import { useProject } from '@/hooks/use-projects';
import { useServerCall } from '@/hooks/use-server';
import { useFormat } from '@/i18n/use-format';
import { serverAddress } from '@/services/api/server-address';
import { shareText } from '@/services/share-text';

/** The inside of a sheet: a code to read out, send or revoke. */
export function InvitationCode({ invitation, onRevoked }: { invitation: Invitation; onRevoked: () => void }) {
  const { id, projectId, code, email, expiresAt } = invitation;
  const { t } = useTranslation();
  const time = useFormat().dayAndClock(expiresAt);
  const toast = useToast();
  const { project } = useProject(projectId);
  const { send, failure } = useServerCall('revokeInvitation');
  const link = joinLink(serverAddress, code);

  const share = () =>
    shareText(t('members.codeMessage', { project: project?.name, code, link })).then(
      (outcome) => outcome === 'copied' && toast({ message: t('members.copied') }),
      () => toast({ kind: 'problem', message: t('members.notSent') }),
    );

  async function revoke() {
    if (!(await send({ projectId, invitationId: id })).ok) return;
    toast({ message: t('members.revoked') });
    onRevoked();
  }

  return (
    <>
      <View className="items-center rounded-xl bg-tint py-5">
        <Text
          bold
          selectable
          testID="join-code"
          maxFontSizeMultiplier={1.2}
          style={{ fontSize: 36, lineHeight: 46, letterSpacing: 6 }}
        >
          {code}
        </Text>
        <Text variant="detail" tone="secondary" selectable className="max-w-full px-3 text-center">
          {link}
        </Text>
      </View>
      <Text tone="secondary" className="text-center">
        {email ? t('members.addressCanJoin', { email, time }) : t('members.anyoneCanJoin', { time })}
      </Text>
      <FailureNotice failure={failure} />
      <Button icon="share-variant" label={t('members.send')} onPress={share} />
      <Button variant="dangerOutline" label={t('members.revoke')} onPress={revoke} />
    </>
  );
}
