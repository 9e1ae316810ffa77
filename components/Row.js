import { StyleSheet, View } from 'react-native';
import { space } from '../constants/theme';
import { Icon, IconDisc } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** A line of a Card or a menu. It ends in its children, and in a chevron if it `opens` something. */
export function Row({ label, detail, icon, tone, opens, children, ...props }) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={styles.row} {...props}>
      {icon && <IconDisc name={icon} tone={tone} />}
      <View style={styles.texts}>
        <Text variant="row" tone={tone}>
          {label}
        </Text>
        {detail && (
          <Text variant="detail" tone="secondary">
            {detail}
          </Text>
        )}
      </View>
      {children}
      {opens && <Icon name="chevron-forward" size={20} tone="tertiary" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.xs },
  texts: { flex: 1, gap: 2 },
});
