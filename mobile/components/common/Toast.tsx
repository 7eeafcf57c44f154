import { createContext, useContext, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '@/theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Toast {
  message: string;
  kind?: 'done' | 'problem';
  action?: { label: string; onPress: () => void };
}

const ShowToast = createContext<(toast: Toast) => void>(() => {});

const SHORT_MS = 3500;
const LONG_MS = 7000;

// Clear of the tab bar and of a screen's main button.
const BOTTOM_GAP = 92;

export function ToastHost({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.kind === 'problem' || toast.action ? LONG_MS : SHORT_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function act() {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ShowToast value={setToast}>
      {children}
      <View
        role="status"
        pointerEvents={toast?.action ? 'box-none' : 'none'}
        className="absolute inset-x-4 items-center"
        style={{ bottom: insets.bottom + BOTTOM_GAP }}
      >
        {toast && (
          <View
            className="min-h-target max-w-full flex-row items-center gap-2 rounded-3xl bg-ink pl-4 pr-1.5"
            style={shadows.floating}
          >
            <Icon name={toast.kind === 'problem' ? 'alert-circle-outline' : 'check'} size={20} tone="page" />
            <Text tone="page" className="shrink py-3 pr-3">
              {toast.message}
            </Text>
            {toast.action && (
              <Button
                variant="outline"
                size="small"
                className="my-1.5"
                label={toast.action.label}
                onPress={act}
              />
            )}
          </View>
        )}
      </View>
    </ShowToast>
  );
}

/** Gives a stable function that shows one line for a few seconds. */
export const useToast = () => useContext(ShowToast);
