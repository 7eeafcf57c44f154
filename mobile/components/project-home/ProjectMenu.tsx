import type { Project } from '@pestwork/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ConnectionNotice, IconButton, MenuRow, Sheet } from '@/components/common';
import { ShareCodeSheet } from '@/components/members/ShareCodeSheet';
import { DeleteProjectDialog } from '@/components/project-form/DeleteProjectDialog';
import { useShareResultList } from '@/hooks/use-workbooks';
import { useOpen, type Destination } from './use-open';

/** All of the owner's actions, whatever the project's type. */
export function ProjectMenu({ project }: { project: Project }) {
  const { t } = useTranslation();
  const open = useOpen(project.id);
  const results = useShareResultList(project.id);
  const [showing, show] = useState<'menu' | 'code' | 'deletion' | null>(null);
  const close = () => show(null);

  const leaveFor = (place: Destination) => () => {
    close();
    open(place);
  };

  return (
    <>
      <IconButton icon="dots-horizontal" label={t('projectHome.menu')} onPress={() => show('menu')} />
      <Sheet visible={showing === 'menu'} title={t('projectHome.menu')} onClose={close}>
        <ConnectionNotice failure={results.failure} />
        <View>
          <MenuRow icon="key-variant" label={t('projectStart.invite')} onPress={() => show('code')} />
          <MenuRow
            icon="map-marker-plus-outline"
            label={t('projectStart.add')}
            onPress={leaveFor('ParcelForm')}
          />
          <MenuRow icon="call-split" label={t('split.title')} onPress={leaveFor('Split')} />
          <MenuRow
            icon="file-excel-outline"
            label={t('projectHome.resultList')}
            onPress={() => results.share().then(({ ok }) => ok && close())}
          />
          <MenuRow
            icon="calendar-refresh-outline"
            label={t('nextRound.title')}
            onPress={leaveFor('NextRound')}
          />
          <MenuRow
            icon="pencil-outline"
            label={t('projectForm.editTitle')}
            onPress={leaveFor('ProjectForm')}
          />
          <MenuRow
            danger
            icon="trash-can-outline"
            label={t('projectDeletion.open')}
            onPress={() => show('deletion')}
          />
        </View>
      </Sheet>
      {showing === 'code' && <ShareCodeSheet projectId={project.id} onClose={close} />}
      {showing === 'deletion' && <DeleteProjectDialog project={project} onCancel={close} />}
    </>
  );
}
