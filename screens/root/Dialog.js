import { useState } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Text } from '../../components/Text';
import { radius, space } from '../../constants/theme';
import { useBackButton } from '../../hooks/useBackButton';
import { useJob } from '../../hooks/useJob';
import { themedStyles } from '../../hooks/useTheme';
import { describeError } from '../../lib/errors';
import { strings } from '../../locales';

const { common } = strings;

function Dialog({ title, message, dismiss, buttons, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  useBackButton(dismiss);
  return (
    <KeyboardAvoidingView behavior="padding" role="dialog" aria-modal aria-label={title} style={styles.scrim}>
      <View
        style={[styles.card, { marginTop: insets.top + space.lg, marginBottom: insets.bottom + space.lg }]}
      >
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
          <Text role="heading" variant="header">
            {title}
          </Text>
          {message && <Text tone="secondary">{message}</Text>}
          {children}
          <View style={styles.buttons}>
            {buttons.map((button) => (
              <Button key={button.label} style={styles.button} {...button} />
            ))}
          </View>
        </ScrollView>
      </View>
    </KeyboardAvoidingView>
  );
}

const cancelButton = ({ cancelLabel = common.cancel, dismiss }) => ({
  label: cancelLabel,
  kind: 'tinted',
  tone: 'secondary',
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
  const { label, initialValue = '', confirmLabel = common.save, onSubmit, answer } = dialog;
  const [text, setText] = useState(initialValue);
  const [error, setError] = useState(null);
  const job = useJob();
  const submit = () => job.run(async () => answer(await onSubmit(text)), setError);
  const edit = (typed) => {
    setText(typed);
    setError(null);
  };
  return (
    <Dialog {...dialog} buttons={[cancelButton(dialog), { label: confirmLabel, onPress: submit }]}>
      <Field
        label={label}
        value={text}
        error={error && describeError(error)}
        onChangeText={edit}
        onSubmitEditing={submit}
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
      />
    </Dialog>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.xl,
    backgroundColor: colors.scrim,
  },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 380,
    borderRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: { gap: space.md, padding: space.xl },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginTop: space.xs },
  button: { flexGrow: 1, minWidth: '45%' },
}));
