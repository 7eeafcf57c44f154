import type { Invitation } from '@pestwork/core';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorState, Sheet, Skeleton } from '@/components/common';
import { useServerCall } from '@/hooks/use-server';
import { InvitationCode } from './InvitationCode';

/** Shows the project's shared code, which the server makes if none is valid. Render it only while open. */
export function ShareCodeSheet({ projectId, onClose }: { projectId: string; onClose: () => void }) {
  const { t } = useTranslation();
  const { send, failure } = useServerCall('invite');
  const [invitation, setInvitation] = useState<Invitation | null>(null);

  const fetchCode = useCallback(async () => {
    const result = await send({ projectId, body: {} });
    if (result.ok) setInvitation(result.value.invitation);
  }, [send, projectId]);
  useEffect(() => void fetchCode(), [fetchCode]);

  return (
    <Sheet title={t('members.codeTitle')} onClose={onClose}>
      {invitation && <InvitationCode invitation={invitation} onRevoked={onClose} />}
      {failure && <ErrorState failure={failure} onRetry={fetchCode} />}
      {!invitation && !failure && <Skeleton rows={3} rowHeight={76} />}
    </Sheet>
  );
}
