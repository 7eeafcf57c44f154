import type { Member } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, Card, IconButton, OnlineDot, Text } from '@/components/common';
import { dotted } from '@/i18n/format';
import { useFormat } from '@/i18n/use-format';

interface Props {
  member: Member;
  isMe: boolean;
  onRemove?: () => void;
}

export function MemberCard({ member, isMe, onRemove }: Props) {
  const { t } = useTranslation();
  const format = useFormat();
  const name = member.displayName;
  return (
    <Card muted={!isMe} className="flex-row items-center gap-3">
      <View>
        <Avatar name={name} />
        <View className="absolute -bottom-0.5 -right-0.5 rounded-full bg-page p-[3px]">
          <OnlineDot online={member.online} />
        </View>
      </View>
      <View className="flex-1">
        <Text variant="heading">{isMe ? t('members.you', { name }) : name}</Text>
        <Text variant="detail" tone="secondary">
          {dotted(t(`role.${member.role}`), member.organisation)}
        </Text>
        {onRemove && (
          <Text variant="detail" tone="secondary">
            {t('members.joinedAt', { time: format.dayAndClock(member.joinedAt) })}
          </Text>
        )}
      </View>
      {onRemove && (
        <IconButton
          icon="account-remove-outline"
          label={t('members.removeNamed', { name })}
          onPress={onRemove}
        />
      )}
    </Card>
  );
}
