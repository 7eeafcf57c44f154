import type { Invitation } from '@pestwork/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, FailureNotice, MenuRow, SectionTitle, Sheet } from '@/components/common';
import { useServerQuery } from '@/hooks/use-server';
import { useFormat } from '@/i18n/use-format';
import { InvitationCode } from './InvitationCode';
import { InviteSheet } from './InviteSheet';
import { ShareCodeSheet } from './ShareCodeSheet';

const INVITATIONS_INTERVAL_MS = 15_000;

/** The owner's ways of bringing people in, and the invitations that still work. */
export function Invitations({ projectId }: { projectId: string }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { data, failure, refresh } = useServerQuery(
    'listInvitations',
    { projectId },
    { pollingInterval: INVITATIONS_INTERVAL_MS },
  );
  const [open, setOpen] = useState<'shared_code' | 'address' | Invitation | null>(null);
  const close = () => setOpen(null);
  const invitations = data?.invitations ?? [];

  return (
    <>
      <View className="gap-2.5">
        <Button icon="key-variant" label={t('members.shareCode')} onPress={() => setOpen('shared_code')} />
        <Button
          variant="outline"
          icon="email-outline"
          label={t('members.inviteByEmail')}
          onPress={() => setOpen('address')}
        />
      </View>
      <FailureNotice failure={failure} onRetry={refresh} />
      {invitations.length > 0 && (
        <View className="gap-1">
          <SectionTitle title={t('members.pending')} count={invitations.length} />
          {invitations.map((invitation) => (
            <MenuRow
              key={invitation.id}
              icon={invitation.email ? 'email-outline' : 'key-variant'}
              label={invitation.email ?? t('members.sharedCode')}
              detail={t('members.expires', {
                code: invitation.code,
                time: format.dayAndClock(invitation.expiresAt),
              })}
              onPress={() => setOpen(invitation)}
            />
          ))}
        </View>
      )}
      {open === 'shared_code' && <ShareCodeSheet projectId={projectId} onClose={close} />}
      {open === 'address' && <InviteSheet projectId={projectId} onInvited={setOpen} onClose={close} />}
      {open !== null && typeof open === 'object' && (
        <Sheet title={t('members.codeTitle')} onClose={close}>
          <InvitationCode invitation={open} onRevoked={close} />
        </Sheet>
      )}
    </>
  );
}
