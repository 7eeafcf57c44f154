import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import {
  createContext,
  useContext,
  useId,
  useLayoutEffect,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { unreachable } from './unreachable';
import { useOverlayKeys } from './use-overlay-keys';

const OpenOverlays = createContext({
  topId: undefined as string | undefined,
  open: (_id: string) => () => {},
});

/**
 * Sheets and dialogs are drawn in here, over the screens. Unlike native modals on iOS,
 * they can then be stacked or swapped at any moment.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [ids, setIds] = useState<string[]>([]);
  const [open] = useState(() => (id: string) => {
    setIds((others) => [...others, id]);
    return () => setIds((all) => all.filter((other) => other !== id));
  });
  const topId = ids.at(-1);
  const overlays = useMemo(() => ({ topId, open }), [topId, open]);
  return (
    <OpenOverlays value={overlays}>
      <Portal.Host>
        <KeyboardAvoidingView
          behavior="padding"
          enabled={!topId}
          style={{ flex: 1 }}
          {...unreachable(!!topId)}
        >
          {children}
        </KeyboardAvoidingView>
      </Portal.Host>
    </OpenOverlays>
  );
}

interface Props {
  label: string;
  onClose: () => void;
  place: 'bottom' | 'centre';
  dimmed?: boolean;
  children: ReactNode;
}

function Layer({ label, onClose, place, dimmed = true, children }: Props) {
  const id = useId();
  const { topId, open } = useContext(OpenOverlays);
  const panel = useRef<View>(null);
  const insets = useSafeAreaInsets();
  useLayoutEffect(() => open(id), [open, id]);
  useOverlayKeys(panel, topId === id, onClose);
  return (
    <KeyboardAvoidingView behavior="padding" style={StyleSheet.absoluteFill} {...unreachable(topId !== id)}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="backdrop"
        onPress={onClose}
        className={`absolute inset-0 ${dimmed ? 'bg-backdrop' : ''}`}
      />
      <View
        pointerEvents="box-none"
        className={`flex-1 items-center ${place === 'bottom' ? 'justify-end' : 'justify-center px-5 pb-6'}`}
        style={{ paddingTop: insets.top + 24 }}
      >
        <View
          ref={panel}
          role="dialog"
          aria-modal
          aria-label={label}
          tabIndex={-1}
          onAccessibilityEscape={onClose}
          className={`w-full shrink ${place === 'bottom' ? 'max-w-readable' : 'max-w-[400px]'}`}
        >
          {children}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

/** A portal leaves its screen's contexts behind, so the navigation ones are carried across. */
export function Overlay(props: Props) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <Layer {...props} />
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
