import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar, IconButton, Text } from '@/components/common';
import { useUnappliedCount, useUser } from '@/hooks/use-user';

export function Greeting() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const count = useUnappliedCount();
  if (!user) return null;
  return (
    <View className="flex-row items-center gap-2 px-4 pb-2 pt-3">
      <Avatar name={user.displayName} large />
      <View className="ml-1 flex-1">
        <Text variant="heading" role="heading" aria-level={1} numberOfLines={2}>
          {t('projects.greeting', { name: user.displayName })}
        </Text>
        <Text variant="detail" tone="secondary" numberOfLines={1}>
          {user.organisation ?? user.email}
        </Text>
      </View>
      <IconButton
        icon={count > 0 ? 'cloud-upload-outline' : 'cloud-check-outline'}
        label={count > 0 ? t('projects.syncStatusWith', { count }) : t('projects.syncStatus')}
        badge={count}
        onPress={() => navigation.navigate('SyncStatus')}
      />
      <IconButton icon="cog" label={t('settings.title')} onPress={() => navigation.navigate('Settings')} />
    </View>
  );
}
