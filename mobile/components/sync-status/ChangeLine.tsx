import type { Status } from '@pestwork/core';
import { View } from 'react-native';
import { StatusBadge, Text } from '@/components/common';
import { ChangeTexts } from '@/components/parcels/ChangeTexts';

interface Props {
  caption: string;
  status: Status;
  reason?: string | null;
  note?: string | null;
}

export function ChangeLine({ caption, status, reason, note }: Props) {
  return (
    <View className="gap-0.5">
      <View className="flex-row items-center justify-between gap-2">
        <Text variant="detail" tone="secondary" className="flex-1">
          {caption}
        </Text>
        <StatusBadge status={status} />
      </View>
      <ChangeTexts reason={reason} note={note} />
    </View>
  );
}
