// What the screens of a Document and of a Recording have in common.
import { useNavigation } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { useJob } from '../hooks/useJob';
import { strings } from '../locales';
import { confirm } from '../stores/overlays';
import { IconButton } from './Button';
import { EmptyState } from './EmptyState';
import { goBack, Screen } from './Screen';
import { Text } from './Text';

const { common } = strings;

/** Its children are the item's badges, and `actions` stand beside Rename. */
export const ItemHeading = ({ title, actions, onRename, children }) => (
  <View style={styles.heading}>
    <View style={styles.texts}>
      {title && (
        <Text role="heading" variant="header">
          {title}
        </Text>
      )}
      {children}
    </View>
    <View style={styles.actions}>
      {actions}
      <IconButton icon="create-outline" tone="primary" label={common.rename} onPress={onRename} />
    </View>
  </View>
);

/** Asks `{ title, message }`, deletes, and leaves the screen. */
export function DeleteItemButton({ question, onDelete }) {
  const navigation = useNavigation();
  const { run } = useJob();
  const remove = () =>
    run(async () => {
      if (!(await confirm({ ...question, confirmLabel: common.delete, destructive: true }))) return;
      await onDelete();
      if (navigation.isFocused()) goBack();
    });
  return <IconButton icon="trash-outline" tone="error" label={common.delete} onPress={remove} />;
}

export const ItemGone = ({ title, message }) => (
  <Screen title={title}>
    <EmptyState icon="trash-outline" title={message} />
  </Screen>
);

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'flex-start' },
  texts: { flex: 1, gap: space.sm },
  actions: { flexDirection: 'row', marginVertical: -space.md, marginRight: -space.sm },
});
