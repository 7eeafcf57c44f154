import type { Status } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusIcon } from '@/components/common';
import { progressOfView } from '@/store/parcels';
import { FigureRow } from './FigureRow';
import type { SectionProps } from './section-props';
import { useHomeLinks } from './use-home-links';

const order: Status[] = ['completed', 'in_progress', 'interrupted', 'pending', 'excluded'];

export function StatusTable({ project, view }: SectionProps) {
  const { t } = useTranslation();
  const { showParcels } = useHomeLinks(project.id);
  const { byStatus } = progressOfView(view);
  return (
    <View className="-my-2">
      {order.map((status) => (
        <FigureRow
          key={status}
          icon={<StatusIcon status={status} />}
          label={t(`status.${status}`)}
          {...byStatus[status]}
          onPress={() => showParcels({ statuses: [status] })}
        />
      ))}
    </View>
  );
}
