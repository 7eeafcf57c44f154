import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Avatar,
  Card,
  FailureNotice,
  Header,
  IconButton,
  MenuRow,
  PillChoice,
  Screen,
  SectionTitle,
  SwitchRow,
  Text,
} from '@/components/common';
import { useAttempt } from '@/hooks/use-attempt';
import { useLanguage } from '@/hooks/use-preferences';
import { useLocationSharing } from '@/hooks/use-session';
import { useUnappliedCount, useUser } from '@/hooks/use-user';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { PasswordSheet } from './PasswordSheet';
import { ProfileSheet } from './ProfileSheet';
import { SignOutDialog } from './SignOutDialog';

// Each in its own language, so that it can be found from the other.
const languages = [
  { value: 'ko', label: '한국어' },
  { value: 'en', label: 'English' },
] as const;

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const user = useUser();
  const [language, chooseLanguage] = useLanguage();
  const { sharesLocation, setSharesLocation } = useLocationSharing();
  const unapplied = useUnappliedCount();
  const sharing = useAttempt();
  const choosing = useAttempt();
  const [open, setOpen] = useState<'profile' | 'password' | 'sign_out' | 'delete' | null>(null);
  const close = () => setOpen(null);
  if (!user) return null;

  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <Card className="gap-2.5">
        <View className="flex-row items-center gap-3">
          <Avatar name={user.displayName} large />
          <Text variant="heading" className="flex-1">
            {user.displayName}
          </Text>
          <IconButton icon="pencil" label={t('profile.edit')} onPress={() => setOpen('profile')} />
        </View>
        <Text variant="detail" tone="secondary">
          {[user.email, user.organisation, user.operatorRegNo].filter(Boolean).join('\n')}
        </Text>
      </Card>

      <View className="gap-2.5">
        <SectionTitle title={t('settings.language')} />
        <PillChoice
          label={t('settings.language')}
          options={[{ value: null, label: t('settings.deviceLanguage') }, ...languages]}
          value={language}
          onChange={(chosen) => void choosing.attempt(() => chooseLanguage(chosen))}
        />
        <FailureNotice failure={choosing.failure} />
      </View>

      <View className="mt-2 gap-1">
        <SectionTitle title={t('settings.inTheField')} />
        <SwitchRow
          icon="map-marker-outline"
          label={t('settings.shareLocation')}
          detail={t('settings.shareLocationDetail')}
          checked={sharesLocation}
          onChange={(isOn) => sharing.attempt(() => setSharesLocation(isOn))}
        />
        <FailureNotice failure={sharing.failure} />
        <MenuRow
          icon={unapplied > 0 ? 'cloud-upload-outline' : 'cloud-check-outline'}
          label={t('projects.syncStatus')}
          detail={unapplied > 0 ? t('settings.unsent', { count: unapplied }) : t('settings.allSent')}
          onPress={() => navigation.navigate('SyncStatus')}
        />
      </View>

      <View className="gap-1">
        <SectionTitle title={t('settings.account')} />
        <MenuRow
          icon="lock-outline"
          label={t('settings.changePassword')}
          onPress={() => setOpen('password')}
        />
        <MenuRow icon="logout" label={t('settings.signOut')} onPress={() => setOpen('sign_out')} />
        <MenuRow
          danger
          icon="delete-outline"
          label={t('settings.deleteAccount')}
          onPress={() => setOpen('delete')}
        />
      </View>

      {open === 'profile' && <ProfileSheet onClose={close} />}
      {open === 'password' && <PasswordSheet onClose={close} />}
      {open === 'sign_out' && <SignOutDialog onClose={close} />}
      {open === 'delete' && <DeleteAccountDialog onClose={close} />}
    </Screen>
  );
}
