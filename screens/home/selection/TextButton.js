import { StyleSheet } from 'react-native';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { space, textScale } from '../../../constants/theme';

/** A word at the end of a row, flush with the cards below. */
export const TextButton = (props) => (
  <Touchable style={styles.button} {...props}>
    <Text variant="button" tone="primary" maxFontSizeMultiplier={textScale.inRow}>
      {props.label}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({ button: { justifyContent: 'center', paddingLeft: space.md } });
