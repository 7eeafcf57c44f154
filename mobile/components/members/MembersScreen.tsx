import { POLL_INTERVAL_MS, type Member } from '@pestwork/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RootScreenProps } from '@/components/common/routes';
import { Button, ErrorState, Header, Screen, SectionTitle, Skeleton } from '@/components/common';
import { useProjectRefresh } from '@/hooks/use-parcels';
import { usePolling } from '@/hooks/use-polling';
import { useProject } from '@/hooks/use-projects';
import { useIsOffline } from '@/hooks/use-sync';
import { DepartureDialog } from './DepartureDialog';
import { Invitations } from './Invitations';
import { MemberCard } from './MemberCard';

export function MembersScreen({ route }: RootScreenProps<'Members'>) {
  const { projectId } = route.params;
  const { t } = useTranslation();
  const { people: refreshPeople } = useProjectRefresh();
  const { members, actor, isOwner } = useProject(projectId);
  const isOffline = useIsOffline();
  const [departing, setDeparting] = useState<Member | null>(null);
  const refresh = () => refreshPeople(projectId);
  usePolling(refresh, POLL_INTERVAL_MS);

  const header = <Header title={t('members.title')} />;
  const me = members.find(({ userId }) => userId === actor.userId);
  if (!me) {
    return (
      <Screen header={header}>
        {isOffline ? (
          <ErrorState failure={{ code: 'offline' }} onRetry={refresh} />
        ) : (
          <Skeleton rowHeight={74} />
        )}
      </Screen>
    );
  }

  return (
    <Screen header={header} onRefresh={refresh}>
      <View className="gap-2.5">
        <SectionTitle title={t('members.team')} count={members.length} />
        {members.map((member) => (
          <MemberCard
            key={member.userId}
            member={isOffline ? { ...member, online: false } : member}
            isMe={member === me}
            onRemove={isOwner && member !== me ? () => setDeparting(member) : undefined}
          />
        ))}
      </View>
      {isOwner ? (
        <Invitations projectId={projectId} />
      ) : (
        <Button
          variant="dangerOutline"
          icon="exit-to-app"
          label={t('members.leaveProject')}
          onPress={() => setDeparting(me)}
        />
      )}
      {departing && (
        <DepartureDialog projectId={projectId} member={departing} onClose={() => setDeparting(null)} />
      )}
    </Screen>
  );
}
