import type { Parcel } from '@pestwork/core';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AssigneePicker } from '@/components/assignment/AssigneePicker';
import { Button, IconButton, MenuRow, Sheet, statusIcons, Text } from '@/components/common';
import { useParcelsById } from '@/hooks/use-parcels';
import { useProject } from '@/hooks/use-projects';
import { BulkChangeSheet, type BulkStatus } from './BulkChangeSheet';

/** Takes the place of the screen's header, so that ticking costs the list only one row of buttons. */
export function SelectionHeader({
  count,
  hidden,
  onClear,
}: {
  count: number;
  hidden: number;
  onClear: () => void;
}) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-3 px-3 py-2">
      <IconButton icon="close" label={t('parcelList.selectNone')} onPress={onClear} />
      <View aria-live="polite" className="flex-1">
        <Text variant="heading" role="heading" aria-level={1}>
          {t('parcelList.selected', { count })}
        </Text>
        {hidden > 0 && (
          <Text variant="label" tone="secondary">
            {t('parcelList.hiddenTicks', { count: hidden })}
          </Text>
        )}
      </View>
    </View>
  );
}

interface Props {
  projectId: string;
  parcels: readonly Parcel[];
  onSaved: (tapId: string) => void;
  onDone: () => void;
}

type Step = BulkStatus | 'assign' | 'menu';

export function SelectionBar({ projectId, parcels, onSaved, onDone }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isOwner } = useProject(projectId);
  // The parcels are fixed when a sheet opens, since changing them can take them out of the filter.
  const [open, setOpen] = useState<{ step: Step; parcelIds: string[] } | null>(null);
  const close = () => setOpen(null);
  const opening = (step: Step) => ({
    disabled: parcels.length === 0,
    onPress: () => setOpen({ step, parcelIds: parcels.map(({ id }) => id) }),
  });
  const change = (status: BulkStatus) => ({ label: t(`parcelSheet.action.${status}`), ...opening(status) });
  const withReason = ['interrupted', 'excluded'] as const;

  // The ticks outlast a correction that is cancelled, and go with one that is saved.
  const [beforeCorrection, setBeforeCorrection] = useState<Parcel>();
  const [now] = useParcelsById(projectId, beforeCorrection ? [beforeCorrection.id] : []);
  const isCorrected = now?.version !== beforeCorrection?.version;
  useEffect(() => {
    if (isCorrected) onDone();
  }, [isCorrected, onDone]);

  function sheetOf(step: Step, parcelIds: string[]) {
    const chosen = { projectId, parcelIds };
    const goTo = (screen: 'Correction' | 'NextRound') => () => {
      close();
      setBeforeCorrection(parcels[0]);
      navigation.navigate(screen, chosen);
    };
    if (step === 'assign') return <AssigneePicker {...chosen} onClose={close} onAssigned={onDone} />;
    if (step !== 'menu')
      return <BulkChangeSheet {...chosen} status={step} onClose={close} onSaved={onSaved} onDone={onDone} />;
    return (
      <Sheet title={t('parcelList.selected', { count: parcelIds.length })} onClose={close}>
        {withReason.map((status) => (
          <MenuRow key={status} icon={statusIcons[status]} {...change(status)} />
        ))}
        <MenuRow icon="clipboard-edit-outline" label={t('correction.title')} onPress={goTo('Correction')} />
        <MenuRow icon="plus" label={t('nextRound.fromTicked')} onPress={goTo('NextRound')} />
      </Sheet>
    );
  }

  return (
    <View className="flex-row flex-wrap gap-2 border-t border-track px-3 py-2">
      {isOwner ? (
        <>
          <IconButton icon="dots-horizontal" label={t('parcelSheet.more')} {...opening('menu')} />
          <Button
            variant="outline"
            size="small"
            icon="account-arrow-right-outline"
            label={t('parcelSheet.assign')}
            className="grow"
            {...opening('assign')}
          />
        </>
      ) : (
        withReason.map((status) => (
          <Button key={status} variant="outline" size="small" className="grow" {...change(status)} />
        ))
      )}
      <Button size="small" className="grow-[2]" {...change('completed')} />
      {open && sheetOf(open.step, open.parcelIds)}
    </View>
  );
}
