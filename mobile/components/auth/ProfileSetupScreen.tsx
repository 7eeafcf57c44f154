import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Emblem, FailureNotice, Screen, Text } from '@/components/common';
import { useAttempt } from '@/hooks/use-attempt';
import { useSessionActions } from '@/hooks/use-session';
import { useProfileForm } from './use-profile-form';

export function ProfileSetupScreen() {
  const { t } = useTranslation();
  const { signOut } = useSessionActions();
  const { fields, save } = useProfileForm();
  const { attempt, failure } = useAttempt();
  return (
    <Screen>
      <View className="w-full max-w-[420px] grow justify-center gap-4 self-center">
        <Emblem name="account-outline" />
        <View className="gap-1 pb-1">
          <Text variant="display" role="heading" aria-level={1}>
            {t('profile.setupTitle')}
          </Text>
          <Text tone="secondary">{t('profile.setupIntro')}</Text>
        </View>
        {fields}
        <Button label={t('profile.continue')} onPress={save} className="mt-1" />
        <FailureNotice failure={failure} />
        <Button
          variant="link"
          size="small"
          label={t('profile.otherAccount')}
          onPress={() => attempt(signOut)}
        />
      </View>
    </Screen>
  );
}
