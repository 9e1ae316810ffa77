import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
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

  return (
    <>
      <View aria-hidden={!!Dialog} inert={!!Dialog} collapsable={false} style={styles.app}>
        {children}
      </View>
      {/* Always there, since one that mounts under an open keyboard never hears of it. */}
      <KeyboardAvoidingView
        behavior="padding"
        enabled={dialog.kind !== 'choice'}
        style={[StyleSheet.absoluteFill, styles.seeThrough]}
      >
        <View style={[styles.app, styles.seeThrough]}>
          {toast && <Toast key={toastKey} {...toastProps} />}
          {Dialog && <Dialog key={dialogKey} {...dialog} />}
        </View>
      </KeyboardAvoidingView>
    </>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 }, seeThrough: { pointerEvents: 'box-none' } });
