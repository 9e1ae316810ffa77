import { useEffect } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useOverlays } from '../../stores/overlays';
import { ChoiceSheet } from './ChoiceSheet';
import { ConfirmDialog, InformDialog, TextDialog } from './Dialog';
import { Toast } from './Toast';

const DIALOGS = { inform: InformDialog, confirm: ConfirmDialog, text: TextDialog, choice: ChoiceSheet };

/** Draws dialogs as plain views: iOS cannot open a picker or the share sheet while a native modal closes. */
export function OverlayHost({ children }) {
  const { dialogs, toast } = useOverlays();
  const { key: dialogKey, ...dialog } = dialogs[0] ?? {};
  const { key: toastKey, ...toastProps } = toast ?? {};
  const Dialog = DIALOGS[dialog.kind];

  useEffect(() => {
    if (dialog.kind && dialog.kind !== 'text') Keyboard.dismiss();
  }, [dialog.kind]);

  return (
    <>
      <View aria-hidden={!!Dialog} inert={!!Dialog} collapsable={false} style={styles.app}>
        {children}
      </View>
      {toast && <Toast key={toastKey} {...toastProps} />}
      {Dialog && <Dialog key={dialogKey} {...dialog} />}
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
