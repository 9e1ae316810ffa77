import { useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionRow, HalfButton } from '../../components/Button';
import { Field } from '../../components/Field';
import { Modal } from '../../components/Modal';
import { Text } from '../../components/Text';
import { radius, space } from '../../constants/theme';
import { useJob } from '../../hooks/useJob';
import { themedStyles } from '../../hooks/useTheme';
import { describeError } from '../../lib/errors';
import { strings } from '../../locales';

const { common } = strings;

function Dialog({ title, message, dismiss, buttons, opensKeyboard, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal label={title} onClose={dismiss} opensKeyboard={opensKeyboard}>
      <View style={styles.centered}>
        <View
          style={[styles.card, { marginTop: insets.top + space.lg, marginBottom: insets.bottom + space.lg }]}
        >
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <Text role="heading" variant="header">
              {title}
            </Text>
            {message && <Text tone="secondary">{message}</Text>}
            {children}
          </ScrollView>
          <View style={styles.buttons}>
            <ActionRow>
              {buttons.map((button) => (
                <HalfButton key={button.label} {...button} />
              ))}
            </ActionRow>
          </View>
        </View>
      </View>
    </Modal>
  );
}

const cancelButton = ({ cancelLabel = common.cancel, dismiss }) => ({
  label: cancelLabel,
  kind: 'tinted',
  tone: 'text',
  onPress: dismiss,
});

export const InformDialog = (dialog) => (
  <Dialog {...dialog} buttons={[{ label: common.ok, onPress: dialog.dismiss }]} />
);

export function ConfirmDialog(dialog) {
  const { confirmLabel = common.ok, destructive, answer } = dialog;
  const agree = { label: confirmLabel, tone: destructive ? 'error' : 'primary', onPress: () => answer(true) };
  return <Dialog {...dialog} buttons={[cancelButton(dialog), agree]} />;
}

export function TextDialog(dialog) {
  const { label, initialValue = '', confirmLabel = common.save, input, onSubmit, answer } = dialog;
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState(null);
  const job = useJob();
  const submit = () => job.run(async () => answer(await onSubmit(text)), setError);
  const edit = (typed) => {
    setText(typed);
    setError(null);
  };
  return (
    <Dialog
      {...dialog}
      opensKeyboard
      buttons={[cancelButton(dialog), { label: confirmLabel, onPress: submit }]}
    >
      <Field
        {...input}
        label={label}
        value={text}
        error={error && describeError(error)}
        onChangeText={edit}
        onSubmitEditing={submit}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        submitBehavior="submit"
      />
    </Dialog>
  );
}

const useStyles = themedStyles((colors) => ({
  centered: { flex: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: space.xl },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    borderRadius: radius.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  content: { gap: space.md, padding: space.xl },
  buttons: { padding: space.xl, paddingTop: 0 },
}));
