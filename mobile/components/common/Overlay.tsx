import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { createContext, useContext, useId, useLayoutEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, Pressable, StyleSheet, View, type ViewProps } from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { unreachable } from './unreachable';
import { useBack } from './use-back';
import { useOverlayKeys } from './use-overlay-keys';

type OpenLayer = { id: string; modal: boolean };

const OpenLayers = createContext<OpenLayer[]>([]);
const SetOpenLayers = createContext<(update: (layers: OpenLayer[]) => OpenLayer[]) => void>(() => {});

/**
 * Sheets and dialogs are drawn in here, over the screens. Unlike native modals on iOS,
 * they can then be stacked or swapped at any moment.
 */
export function OverlayHost({ children }: { children: ReactNode }) {
  const [layers, setLayers] = useState<OpenLayer[]>([]);
  return (
    <SetOpenLayers value={setLayers}>
      <OpenLayers value={layers}>
        <Portal.Host>
          <View collapsable={false} className="flex-1" {...unreachable(layers.some((layer) => layer.modal))}>
            <KeyboardAvoidingView behavior="padding" enabled={layers.length === 0} style={{ flex: 1 }}>
              {children}
            </KeyboardAvoidingView>
          </View>
        </Portal.Host>
      </OpenLayers>
    </SetOpenLayers>
  );
}

interface Props extends Pick<ViewProps, 'onLayout'> {
  label: string;
  onClose: () => void;
  place: 'bottom' | 'centre';
  modal?: boolean;
  children: ReactNode;
}

function Layer({ label, onClose, place, modal = true, onLayout, children }: Props) {
  const id = useId();
  const layers = useContext(OpenLayers);
  const setLayers = useContext(SetOpenLayers);
  const panel = useRef<View>(null);
  const insets = useSafeAreaInsets();
  const isCovered = layers.slice(0, -1).some((layer) => layer.id === id);

  useLayoutEffect(() => {
    setLayers((others) => [...others, { id, modal }]);
    return () => setLayers((all) => all.filter((layer) => layer.id !== id));
  }, [setLayers, id, modal]);
  useBack(true, onClose);
  useOverlayKeys(panel, !isCovered, onClose);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      collapsable={false}
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
      {...unreachable(isCovered)}
    >
      {modal && (
        <Pressable
          aria-hidden
          tabIndex={-1}
          testID="backdrop"
          onPress={onClose}
          className="absolute inset-0 bg-backdrop"
        />
      )}
      <View
        pointerEvents="box-none"
        className={`flex-1 items-center ${place === 'bottom' ? 'justify-end' : 'justify-center px-5 pb-6'}`}
        style={{ paddingTop: insets.top + 24 }}
      >
        <View
          ref={panel}
          role="dialog"
          aria-modal={modal}
          aria-label={label}
          tabIndex={-1}
          onAccessibilityEscape={onClose}
          onLayout={onLayout}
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
  // A keyboard that is already up would cover the new layer, which hears only of later ones.
  useLayoutEffect(() => Keyboard.dismiss(), []);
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
