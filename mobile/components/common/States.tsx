import type { ReactNode } from 'react';
import ContentLoader, { Rect } from 'react-content-loader/native';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import { failureText, type FailureLike } from '@/i18n/messages';
import { colors } from '@/theme/tokens';
import { Button } from './Button';
import { Emblem, Icon, type IconName } from './Icon';
import { Text } from './Text';

const SKELETON_GAP = 12;

// In a browser the shimmer renders again at every frame, which slows the very load that it stands for.
const shimmers = Platform.OS !== 'web';

export function Skeleton({ rows = 3, rowHeight = 104 }: { rows?: number; rowHeight?: number }) {
  const { t } = useTranslation();
  const step = rowHeight + SKELETON_GAP;
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="web:animate-pulse">
      <ContentLoader
        animate={shimmers}
        width="100%"
        height={rows * step}
        backgroundColor={colors.tint}
        foregroundColor={colors.track}
      >
        {Array.from({ length: rows }, (_, row) => (
          <Rect key={row} transform={`translate(0 ${row * step})`} rx={12} width="100%" height={rowHeight} />
        ))}
      </ContentLoader>
    </View>
  );
}

interface EmptyStateProps {
  icon: IconName;
  message: string;
  title?: string;
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  return (
    <View className="w-full max-w-[360px] items-center gap-3 self-center px-2 py-8">
      <Emblem name={icon} />
      {!!title && (
        <Text variant="heading" className="text-center">
          {title}
        </Text>
      )}
      <Text tone="secondary" className="text-center">
        {message}
      </Text>
      {!!children && <View className="mt-2 gap-3 self-stretch">{children}</View>}
    </View>
  );
}

/** Stands in for content that could not be loaded. */
export function ErrorState({ failure, onRetry }: { failure: FailureLike; onRetry: () => unknown }) {
  const { t } = useTranslation();
  return (
    <View role="alert">
      <EmptyState
        icon={failure.code === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline'}
        title={t('common.couldNotLoad')}
        message={failureText(t, failure)}
      >
        <Button variant="outline" icon="refresh" label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </View>
  );
}

const noticeLooks = {
  info: { box: 'bg-tint', tone: 'secondary', icon: 'information-outline' },
  warning: { box: 'bg-warning-tint', tone: 'warning', icon: 'alert-outline' },
  danger: { box: 'bg-danger-tint', tone: 'danger', icon: 'alert-circle-outline' },
} as const;

interface NoticeProps {
  message: string;
  kind?: keyof typeof noticeLooks;
  icon?: IconName;
  action?: { label: string; onPress: () => unknown };
}

/** A tinted line among other content. */
export function Notice({ message, kind = 'info', icon, action }: NoticeProps) {
  const look = noticeLooks[kind];
  return (
    <View
      role={kind === 'danger' ? 'alert' : undefined}
      aria-live="polite"
      className={`min-h-target flex-row items-center gap-2 rounded-xl px-3 ${look.box}`}
    >
      <Icon name={icon ?? look.icon} size={20} tone={look.tone} />
      <Text variant="detail" tone={look.tone} className="flex-1 py-2.5">
        {message}
      </Text>
      {action && <Button variant="outline" size="small" className="my-2 max-w-[50%]" {...action} />}
    </View>
  );
}

/** Shows nothing without a failure, so it can sit in a form for good. */
export function FailureNotice({
  failure,
  onRetry,
}: {
  failure?: FailureLike | null;
  onRetry?: () => unknown;
}) {
  const { t } = useTranslation();
  if (!failure) return null;
  const action = onRetry && { label: t('common.retry'), onPress: onRetry };
  return <Notice kind="danger" message={failureText(t, failure)} action={action} />;
}
