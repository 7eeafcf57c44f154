import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Card, FailureNotice, Sheet, Skeleton, Text } from '@/components/common';
import { useProjects } from '@/hooks/use-projects';
import { useServerQuery } from '@/hooks/use-server';
import { useIsOffline } from '@/hooks/use-sync';
import { useJoin } from './use-join';

/** What a join link opens. It names the project first, and takes someone who is in it already straight there. */
export function JoinOffer({ code, onClose }: { code: string; onClose: () => void }) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  const {
    data: offer,
    failure: notOffered,
    refresh,
  } = useServerQuery('previewJoin', { body: { code } }, { skip: isOffline });
  const { join, open, failure } = useJoin(onClose);
  const joinedId = useProjects().projects.find(({ id }) => id === offer?.projectId)?.id;

  const openJoined = useEffectEvent(open);
  useEffect(() => {
    if (joinedId) openJoined(joinedId);
  }, [joinedId]);

  // For many pilots the link is how they open the app, so with no signal it must not stand before their list.
  if (isOffline) return null;
  return (
    <Sheet
      title={t(notOffered ? 'joining.withCode' : 'joining.offer')}
      onClose={onClose}
      footer={offer && <Button label={t('joining.join')} onPress={() => join({ code })} />}
    >
      {offer && (
        <Card className="gap-0.5">
          <Text variant="heading">{offer.projectName}</Text>
          <Text variant="detail" tone="secondary">
            {t('joining.invitedBy', { name: offer.inviterName })}
          </Text>
        </Card>
      )}
      {!offer && !notOffered && <Skeleton rows={1} rowHeight={76} />}
      {offer ? <FailureNotice failure={failure} /> : <FailureNotice failure={notOffered} onRetry={refresh} />}
    </Sheet>
  );
}
