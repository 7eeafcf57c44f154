import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from './ConfirmDialog';
import { useUnloadQuestion } from './use-unload-question';

function DiscardDialog(props: { visible: boolean; onConfirm: () => void; onCancel: () => void }) {
  const { t } = useTranslation();
  return (
    <ConfirmDialog
      danger
      icon="pencil-off-outline"
      title={t('leaveForm.title')}
      message={t('leaveForm.message')}
      confirmLabel={t('common.discard')}
      cancelLabel={t('leaveForm.stay')}
      {...props}
    />
  );
}

/** Asks before a screen with unsaved input is left. Render `leaveDialog`; call `allowLeaving` once saved. */
export function useLeaveGuard(isDirty: boolean) {
  const navigation = useNavigation();
  const allowed = useRef(false);
  const [heldAction, setHeldAction] = useState<NavigationAction | null>(null);

  useUnloadQuestion(isDirty);
  usePreventRemove(isDirty, ({ data: { action } }) => {
    if (allowed.current) navigation.dispatch(action);
    else setHeldAction(action);
  });

  return {
    allowLeaving() {
      allowed.current = true;
    },
    leaveDialog: (
      <DiscardDialog
        visible={heldAction !== null}
        onConfirm={() => {
          setHeldAction(null);
          if (heldAction) navigation.dispatch(heldAction);
        }}
        onCancel={() => setHeldAction(null)}
      />
    ),
  };
}

/** The same question for a form in a sheet: give the sheet `requestClose`, and render `closeDialog`. */
export function useCloseGuard(isDirty: boolean, onClose: () => void) {
  const [asking, setAsking] = useState(false);
  useUnloadQuestion(isDirty);
  return {
    requestClose: () => (isDirty ? setAsking(true) : onClose()),
    closeDialog: (
      <DiscardDialog
        visible={asking}
        onConfirm={() => {
          setAsking(false);
          onClose();
        }}
        onCancel={() => setAsking(false)}
      />
    ),
  };
}
