import { isUnfinished, sumAreaM2, unfinishedStatuses } from '@pestwork/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConnectionNotice, Notice, PickerSheet, Sheet, Text } from '@/components/common';
import type { ParcelView } from '@/hooks/use-figures';
import { useParcels } from '@/hooks/use-parcels';
import { useProject } from '@/hooks/use-projects';
import { dotted } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';
import { useAssign } from './use-assign';
import { useMemberOptions } from './use-member-options';

interface Props {
  projectId: string;
  parcelIds: readonly string[];
  visible?: boolean;
  title?: string;
  onClose: () => void;
  onAssigned?: () => void;
  /** Offers to split the parcels among several instead. */
  onSplit?: () => void;
}

/** Asks who does what is left of these parcels, and assigns that. */
export function AssigneePicker({ visible = true, ...props }: Props) {
  const { view } = useParcels(props.projectId);
  return visible && view && <OpenPicker {...props} view={view} />;
}

function OpenPicker({
  projectId,
  parcelIds,
  view,
  onClose,
  onAssigned,
  onSplit,
  ...props
}: Props & { view: ParcelView }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { members, nameOf } = useProject(projectId);
  const memberOptions = useMemberOptions(projectId, view);
  const { assign, failure } = useAssign(projectId, unfinishedStatuses);
  const [saving, setSaving] = useState<string | null>();

  const [chosen] = useState(() => parcelIds.flatMap((id) => view.find(id) ?? []));
  const parcels = chosen.filter(({ status }) => isUnfinished(status));
  const holders = [...new Set(parcels.map(({ assigneeId }) => assigneeId))];
  const soleHolder = holders.length === 1 ? holders[0] : undefined;

  async function assignTo(userId: string | null) {
    if (userId === soleHolder) return onClose();
    setSaving(userId);
    const isDone = await assign([{ userId, parcels }], (count) =>
      t(userId ? 'assignment.assigned' : 'assignment.unassigned', { count, name: nameOf(userId) }),
    );
    setSaving(undefined);
    if (!isDone) return;
    onAssigned?.();
    onClose();
  }

  function split() {
    onClose();
    onSplit?.();
  }

  const title = props.title ?? t('assignment.title', { count: parcels.length });
  const finished = chosen.length > parcels.length && (
    <Notice message={t('assignment.finished', { count: chosen.length - parcels.length })} />
  );
  if (parcels.length === 0) {
    return (
      <Sheet title={t('assignment.nothingLeft')} onClose={onClose}>
        {finished}
      </Sheet>
    );
  }

  const options = [
    ...memberOptions,
    { value: null, label: t('assignment.nobody'), detail: t('assignment.nobodyDetail') },
  ];
  const footer = onSplit && parcels.length > 1 && members.length > 1 && (
    <Button variant="outline" icon="call-split" label={t('assignment.split')} onPress={split} />
  );
  return (
    <PickerSheet
      title={title}
      options={options}
      value={soleHolder}
      saving={saving}
      onPick={assignTo}
      onClose={onClose}
      footer={footer}
    >
      <Text variant="detail" tone="secondary">
        {dotted(t('common.parcels', { count: parcels.length }), format.areaWithPyeong(sumAreaM2(parcels)))}
      </Text>
      {finished}
      <ConnectionNotice failure={failure} />
    </PickerSheet>
  );
}
