import { useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { space } from '../../../constants/theme';
import { useBackButton } from '../../../hooks/useBackButton';
import { strings } from '../../../locales';
import { TextButton } from './TextButton';

const text = strings.selection;

function OnBack({ handler }) {
  useBackButton(handler);
  return null;
}

/** Starts and leaves selection, which Back also leaves while Home is in front. */
export function SelectButton({ selection: { isOn, selectNone, leave } }) {
  const isFocused = useIsFocused();
  return (
    <View style={styles.beside}>
      <TextButton label={isOn ? text.done : text.select} onPress={isOn ? leave : selectNone} />
      {isOn && isFocused && <OnBack handler={leave} />}
    </View>
  );
}

// It is taller than the title, and would move the search field as it comes and goes.
const styles = StyleSheet.create({ beside: { marginVertical: -space.xs } });
