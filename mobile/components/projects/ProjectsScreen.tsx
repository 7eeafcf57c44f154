import type { ReceivedInvitation } from '@pestwork/core';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { InstallHint } from '@/components/browser/InstallHint';
import {
  AddButton,
  Button,
  EmptyState,
  ErrorState,
  FailureNotice,
  Screen,
  SectionTitle,
  Skeleton,
} from '@/components/common';
import { usePolling } from '@/hooks/use-polling';
import { useProjects } from '@/hooks/use-projects';
import { DeletedProjects } from './DeletedProjects';
import { FilteredProjects } from './FilteredProjects';
import { Greeting } from './Greeting';
import { InvitationCard } from './InvitationCard';
import { JoinSheet } from './JoinSheet';

// A browser cannot pull to refresh, so an invitation has to arrive by itself.
const LIST_INTERVAL_MS = 15_000;

export function ProjectsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { projects, invitations, deletedProjects, isLoaded, failure, refresh } = useProjects();
  const [joining, setJoining] = useState<{ invitation?: ReceivedInvitation } | null>(null);
  usePolling(refresh, LIST_INTERVAL_MS);

  const create = () => navigation.navigate('ProjectForm');
  const joinButton = (
    <Button
      variant="outline"
      icon="key-variant"
      label={t('joining.withCode')}
      onPress={() => setJoining({})}
    />
  );

  if (!isLoaded) {
    return (
      <Screen header={<Greeting />}>
        {failure ? <ErrorState failure={failure} onRetry={refresh} /> : <Skeleton />}
      </Screen>
    );
  }

  return (
    <Screen
      header={<Greeting />}
      onRefresh={refresh}
      floating={<AddButton label={t('projects.add')} onPress={create} />}
    >
      {/* The banner above every screen already says when the phone is offline. */}
      {failure?.code !== 'offline' && <FailureNotice failure={failure} onRetry={refresh} />}
      <DeletedProjects projects={deletedProjects} />
      {invitations.length > 0 && (
        <View className="gap-2.5">
          <SectionTitle title={t('joining.invitations')} count={invitations.length} />
          {invitations.map((invitation) => (
            <InvitationCard
              key={invitation.id}
              invitation={invitation}
              onAccept={() => setJoining({ invitation })}
            />
          ))}
        </View>
      )}
      {projects.length > 0 ? (
        <>
          <FilteredProjects projects={projects} />
          <View className="items-start">{joinButton}</View>
          <InstallHint />
        </>
      ) : (
        <View className="grow justify-center">
          <EmptyState icon="sprout-outline" message={t('projects.empty')}>
            <Button label={t('projects.createFirst')} onPress={create} />
            {joinButton}
          </EmptyState>
        </View>
      )}
      {joining && <JoinSheet invitation={joining.invitation} onClose={() => setJoining(null)} />}
    </Screen>
  );
}
