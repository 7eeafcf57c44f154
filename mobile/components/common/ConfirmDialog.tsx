import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import type { FailureLike } from '@/i18n/messages';
import { Button } from './Button';
import { Emblem, type IconName } from './Icon';
import { Overlay } from './Overlay';
import { FailureNotice } from './States';
import { Text } from './Text';

interface Props {
  icon: IconName;
  title: string;
  message?: string;
  confirmLabel: string;
  /** Return the promise of async work, to keep the button busy. */
  onConfirm: () => unknown;
  onCancel: () => void;
  cancelLabel?: string;
  visible?: boolean;
  danger?: boolean;
  confirmDisabled?: boolean;
  /** Why the last try failed. */
  failure?: FailureLike | null;
  children?: ReactNode;
}

export function ConfirmDialog({ visible = true, title, message, danger, onCancel, ...props }: Props) {
  const { t } = useTranslation();
  if (!visible) return null;
  return (
    <Overlay label={title} onClose={onCancel} place="centre">
      <View className="shrink overflow-hidden rounded-3xl bg-page">
        <ScrollView keyboardShouldPersistTaps="handled" alwaysBounceVertical={false}>
          <View className="gap-3 p-5">
            <View className="items-center">
              <Emblem name={props.icon} danger={danger} />
            </View>
            <Text variant="title" role="heading" aria-level={2} className="text-center">
              {title}
            </Text>
            {!!message && (
              <Text tone="secondary" className="text-center">
                {message}
              </Text>
            )}
            {props.children}
            <FailureNotice failure={props.failure} />
            <Button
              variant={danger ? 'danger' : 'primary'}
              label={props.confirmLabel}
              onPress={props.onConfirm}
              disabled={props.confirmDisabled}
              className="mt-2"
            />
            <Button variant="outline" label={props.cancelLabel ?? t('common.cancel')} onPress={onCancel} />
          </View>
        </ScrollView>
      </View>
    </Overlay>
  );
}
