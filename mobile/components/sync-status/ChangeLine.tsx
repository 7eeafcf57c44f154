import type { Status } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { StatusBadge, Text } from '@/components/common';
import { ChangeTexts } from '@/components/parcels/ChangeTexts';
import type { SavedChange } from '@/hooks/use-sync-status';

interface Props {
  caption: string;
  /** Names what was done, where a status alone does not. */
  label?: string;
  status?: Status;
  reason?: string | null;
  note?: string | null;
}

export function WorkLine({ caption, label, status, reason, note }: Props) {
  return (
    <View className="gap-0.5">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="detail" tone="secondary" className="flex-1">
          {caption}
        </Text>
        {!!label && (
          <Text variant="detail" bold>
            {label}
          </Text>
        )}
        {status && <StatusBadge status={status} />}
      </View>
      <ChangeTexts reason={reason} note={note} />
    </View>
  );
}

function contentOf({ payload }: SavedChange): Omit<Props, 'caption' | 'label'> {
  switch (payload.kind) {
    case 'status_change':
      return { status: payload.status, reason: payload.reason, note: payload.note };
    case 'note':
    case 'reset_request':
      return { note: payload.note };
    case 'correction':
      return { status: payload.body.status, reason: payload.body.reason };
    case 'ruling':
      return {};
  }
}

export function ChangeLine({ caption, change }: { caption: string; change: SavedChange }) {
  const { t } = useTranslation();
  const { kind } = change.payload;
  const label = kind === 'status_change' ? undefined : t(`syncStatus.kind.${kind}`);
  return <WorkLine caption={caption} label={label} {...contentOf(change)} />;
}
