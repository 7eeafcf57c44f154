import type { Progress } from '@pestwork/core';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AssigneePicker } from '@/components/assignment/AssigneePicker';
import { IconButton, OnlineDot, ProgressBar, SectionTitle, Text } from '@/components/common';
import { useProject } from '@/hooks/use-projects';
import { useFormat } from '@/i18n/use-format';
import { leftToDo, sharesOfView, unfinishedIdsOf } from '@/store/project-figures';
import type { SectionProps } from './section-props';
import { UnassignedRest } from './UnassignedRest';
import { useHomeLinks } from './use-home-links';

interface RowProps {
  name: string;
  online: boolean;
  progress: Progress | undefined;
  onPress: () => void;
  children: ReactNode;
}

function ShareRow({ name, online, progress, onPress, children }: RowProps) {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <View className="flex-row items-center gap-1">
      <Pressable
        role="button"
        testID="member-progress"
        onPress={onPress}
        className="min-h-target flex-1 justify-center gap-1.5 py-1.5 active:opacity-70"
      >
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <View className="max-w-full flex-row items-center gap-2">
            <OnlineDot online={online} />
            <Text bold className="shrink">
              {name}
            </Text>
          </View>
          <Text variant="detail" tone="secondary">
            {progress
              ? format.areaOf(progress.completedAreaM2, progress.targetAreaM2)
              : t('teamProgress.noParcels')}
          </Text>
        </View>
        {progress && <ProgressBar percent={progress.percentCompleted} />}
      </Pressable>
      {children}
    </View>
  );
}

/** Progress on the parcels assigned to each person. With the unassigned rest, it adds up to the project's. */
export function TeamProgress({ project, view }: SectionProps) {
  const { t } = useTranslation();
  const { members, isOwner, nameOf } = useProject(project.id);
  const { showParcels } = useHomeLinks(project.id);
  const [giver, setGiver] = useState<{ userId: string; displayName: string } | null>(null);
  const shares = sharesOfView(view);
  if (members.length === 0) return null;

  // Those who have left keep the parcels that they finished.
  const former = [...shares.keys()].flatMap((userId) => {
    const name = nameOf(userId);
    const hasLeft = userId && name && !members.some((member) => member.userId === userId);
    return hasLeft ? { userId, displayName: t('teamProgress.former', { name }), online: false } : [];
  });
  const hasWorkLeft = (userId: string) => leftToDo(shares.get(userId)).count > 0;
  const offersHandOver = isOwner && members.some(({ userId }) => hasWorkLeft(userId));
  const worksAlone = project.type === 'individual' && members.length === 1;
  const unassigned = shares.get(null);

  return (
    <View>
      <SectionTitle title={t('teamProgress.title')} count={members.length} />
      {[...members, ...former].map(({ userId, displayName, online }) => (
        <ShareRow
          key={userId}
          name={displayName}
          online={online}
          progress={shares.get(userId)}
          onPress={() => showParcels({ assignee: userId })}
        >
          {offersHandOver && (
            <IconButton
              variant="plain"
              icon="account-arrow-right-outline"
              label={t('teamProgress.handOver', { name: displayName })}
              disabled={!hasWorkLeft(userId)}
              onPress={() => setGiver({ userId, displayName })}
            />
          )}
        </ShareRow>
      ))}
      {unassigned && !worksAlone && <UnassignedRest project={project} view={view} progress={unassigned} />}
      {giver && (
        <AssigneePicker
          projectId={project.id}
          parcelIds={unfinishedIdsOf(view, giver.userId)}
          title={t('teamProgress.handOver', { name: giver.displayName })}
          onClose={() => setGiver(null)}
        />
      )}
    </View>
  );
}
