import type { Project } from '@pestwork/core';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { Icon, Text } from '@/components/common';
import { useOpen } from './use-open';

const shortcuts = [
  { place: 'Import', word: 'import', icon: 'file-excel', ownerOnly: true },
  { place: 'Members', word: 'members', icon: 'account-multiple', ownerOnly: false },
  { place: 'History', word: 'history', icon: 'history', ownerOnly: false },
  { place: 'Report', word: 'report', icon: 'file-document', ownerOnly: true },
] as const;

export function Shortcuts({ project }: { project: Project }) {
  const { t } = useTranslation();
  const open = useOpen(project.id);
  const offered = shortcuts.filter(({ ownerOnly }) => !ownerOnly || project.role === 'owner');
  return (
    <View className="flex-row flex-wrap justify-around gap-y-2">
      {offered.map(({ place, word, icon }) => (
        <Pressable
          key={place}
          role="button"
          aria-label={t(`projectHome.${word}`)}
          onPress={() => open(place)}
          className="min-w-16 items-center gap-1 active:opacity-70"
        >
          <View className="h-target w-target items-center justify-center rounded-full bg-tint">
            <Icon name={icon} />
          </View>
          <Text variant="label">{t(`projectHome.${word}`)}</Text>
        </Pressable>
      ))}
    </View>
  );
}
