import { useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Text } from '../../components/Text';
import { fieldsOf } from '../../lib/codes/fields';
import { strings } from '../../locales';

const words = strings.codes;

/** A code's value, as labelled fields where it has any. */
export function CodeContent({ code }) {
  const [showsText, setShowsText] = useState(false);
  const fields = fieldsOf(code);
  return (
    <>
      {fields.map(({ name, text }, index) => (
        <View key={index}>
          <Text variant="caption" tone="secondary">
            {words.fields[name]}
          </Text>
          <Text selectable>{text}</Text>
        </View>
      ))}
      {showsText || fields.length === 0 ? (
        <Text selectable>{code.value}</Text>
      ) : (
        <Button kind="plain" label={words.showText} onPress={() => setShowsText(true)} />
      )}
    </>
  );
}
