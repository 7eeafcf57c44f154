import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '@/components/common';
import { useAttempt } from '@/hooks/use-attempt';
import { useSessionActions } from '@/hooks/use-session';
import { useUnappliedCount } from '@/hooks/use-user';

export function SignOutDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { signOut } = useSessionActions();
  const count = useUnappliedCount();
  const { attempt, failure } = useAttempt();
  return (
    <ConfirmDialog
      icon="logout"
      title={t('settings.signOutTitle')}
      message={count > 0 ? t('settings.signOutWaiting', { count }) : t('settings.signOutClean')}
      confirmLabel={t('settings.signOut')}
      failure={failure}
      onConfirm={() => attempt(signOut)}
      onCancel={onClose}
    />
  );
}
