import type { Progress } from '@pestwork/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { AssigneePicker } from '@/components/assignment/AssigneePicker';
import { Button, MenuRow, Sheet, Text } from '@/components/common';
import { useFormat } from '@/i18n/use-format';
import { leftToDo, unfinishedIdsOf } from '@/store/project-figures';
import type { SectionProps } from './section-props';
import { useHomeLinks } from './use-home-links';

export function UnassignedRest({ project, view, progress }: SectionProps & { progress: Progress }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { open, showParcels } = useHomeLinks(project.id);
  const [showing, show] = useState<'ways' | 'picker' | null>(null);
  const close = () => show(null);
  const showList = () => showParcels({ assignee: 'unassigned' });

  const closeAnd = (go: () => void) => () => {
    close();
    go();
  };

  return (
    <View className="flex-row items-center gap-2">
      <Pressable
        role="button"
        onPress={showList}
        className="min-h-target flex-1 justify-center py-1.5 active:opacity-70"
      >
        <Text bold>
          {t('teamProgress.unassigned', { parcels: t('common.parcels', { count: progress.parcelCount }) })}
        </Text>
        <Text variant="detail" tone="secondary">
          {format.areaOf(progress.completedAreaM2, progress.targetAreaM2)}
        </Text>
      </Pressable>
      {project.role === 'owner' && leftToDo(progress).count > 0 && (
        <Button variant="link" size="small" label={t('teamProgress.assign')} onPress={() => show('ways')} />
      )}
      <Sheet visible={showing === 'ways'} title={t('teamProgress.restTitle')} onClose={close}>
        <View>
          <MenuRow
            icon="call-split"
            label={t('split.title')}
            detail={t('teamProgress.splitDetail')}
            onPress={closeAnd(() => open('Split'))}
          />
          <MenuRow
            icon="account-arrow-right-outline"
            label={t('teamProgress.toOne')}
            onPress={() => show('picker')}
          />
          <MenuRow
            icon="format-list-checks"
            label={t('teamProgress.fromList')}
            detail={t('teamProgress.fromListDetail')}
            onPress={closeAnd(showList)}
          />
        </View>
      </Sheet>
      {showing === 'picker' && (
        <AssigneePicker projectId={project.id} parcelIds={unfinishedIdsOf(view, null)} onClose={close} />
      )}
    </View>
  );
}
