import type { Status } from '@pestwork/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { PickerSheet, StatusIcon, Text } from '@/components/common';
import { useProgress } from '@/hooks/use-figures';
import { useShowParcels } from '@/hooks/use-work-view';
import { dotted } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import type { SectionProps } from './section-props';

const order: Status[] = ['completed', 'in_progress', 'interrupted', 'pending', 'excluded'];

/** Its lines are too low for a glove, so the table is one button that offers them at full size. */
export function StatusTable({ project, view }: SectionProps) {
  const { t } = useTranslation();
  const format = useFormat();
  const showParcels = useShowParcels(project.id);
  const { byStatus, totalAreaM2 } = useProgress(view);
  const [isOpen, setOpen] = useState(false);
  const lines = order.map((status) => ({ status, label: t(`status.${status}`), ...byStatus[status] }));

  function show(status: Status) {
    setOpen(false);
    showParcels({ statuses: [status] });
  }

  return (
    <>
      <Pressable
        role="button"
        testID="status-table"
        onPress={() => setOpen(true)}
        className="gap-1.5 active:opacity-70"
      >
        {lines.map(({ status, label, count, areaM2 }) => (
          <View key={status} className="flex-row items-center gap-2">
            <StatusIcon status={status} size={20} />
            <Text variant="detail" className="flex-1">
              {label}
            </Text>
            <Text variant="detail" bold>
              {format.number(count)}
            </Text>
            <Text variant="detail" tone="secondary" className="w-[27%] text-right">
              {format.areaWithin(areaM2, totalAreaM2)}
            </Text>
          </View>
        ))}
      </Pressable>
      {isOpen && (
        <PickerSheet
          title={t('projectHome.byStatus')}
          options={lines.map(({ status, label, count, areaM2 }) => ({
            value: status,
            label,
            detail: dotted(t('common.parcels', { count }), format.areaWithPyeong(areaM2)),
          }))}
          onPick={show}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
}
