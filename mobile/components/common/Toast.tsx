import { createContext, useContext, useEffect, useId, useMemo, useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shadows } from '@/theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface Toast {
  message: string;
  kind?: 'done' | 'problem';
  action?: { label: string; onPress: () => unknown };
}

interface Controls {
  show: (toast: Toast) => void;
  stand: (toast: Toast | null) => void;
  /** 0 when that sheet has closed. */
  keepAbove: (sheetId: string, height: number) => void;
}

const ToastControls = createContext<Controls>({ show() {}, stand() {}, keepAbove() {} });

const SHORT_MS = 3500;
const LONG_MS = 7000;

// Clear of the tab bar and of a screen's main button.
const BOTTOM_GAP = 84;

function ToastLine({ message, kind, action }: Toast) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return (
    <View
      pointerEvents={action ? 'auto' : 'none'}
      className="mb-2 min-h-target max-w-full flex-row items-center gap-2 rounded-3xl bg-ink pl-4 pr-1"
      style={shadows.floating}
    >
      <Icon name={kind === 'problem' ? 'alert-circle-outline' : 'check'} size={20} tone="page" />
      <Text tone="page" className="shrink py-3 pr-3">
        {message}
      </Text>
      {action && <Button variant="outline" size="small" className="my-1" {...action} />}
    </View>
  );
}

export function ToastHost({ children }: { children: ReactNode }) {
  const [passing, show] = useState<Toast | null>(null);
  const [standing, stand] = useState<Toast | null>(null);
  const [sheetHeights, setSheetHeights] = useState<Record<string, number>>({});
  const insets = useSafeAreaInsets();
  const controls = useMemo(
    (): Controls => ({
      show,
      stand,
      keepAbove: (sheetId, height) =>
        setSheetHeights(({ [sheetId]: _, ...others }) =>
          height ? { ...others, [sheetId]: height } : others,
        ),
    }),
    [],
  );

  useEffect(() => {
    if (!passing) return;
    const timer = setTimeout(
      () => show(null),
      passing.kind === 'problem' || passing.action ? LONG_MS : SHORT_MS,
    );
    return () => clearTimeout(timer);
  }, [passing]);

  function act() {
    show(null);
    passing?.action?.onPress();
  }

  return (
    <ToastControls value={controls}>
      {children}
      <View
        role="status"
        pointerEvents="box-none"
        className="absolute inset-x-3 bottom-0 items-center justify-end"
        style={{ top: insets.top }}
      >
        {passing && <ToastLine {...passing} action={passing.action && { ...passing.action, onPress: act }} />}
        {standing && <ToastLine {...standing} />}
        <View
          pointerEvents="none"
          className="shrink"
          style={{ height: Math.max(insets.bottom + BOTTOM_GAP, ...Object.values(sheetHeights)) }}
        />
      </View>
    </ToastControls>
  );
}

/** Gives a stable function that shows one line for a few seconds. */
export const useToast = () => useContext(ToastControls).show;

/** A toast that stays for as long as this is rendered. */
export function StandingToast(toast: Toast) {
  const { stand } = useContext(ToastControls);
  useEffect(() => {
    stand(toast);
    return () => stand(null);
  }, [stand, toast]);
  return null;
}

/** For a sheet to give its height, so that no toast covers its buttons. */
export function useToastClearance() {
  const sheetId = useId();
  const { keepAbove } = useContext(ToastControls);
  useEffect(() => () => keepAbove(sheetId, 0), [keepAbove, sheetId]);
  return (height: number) => keepAbove(sheetId, height);
}
