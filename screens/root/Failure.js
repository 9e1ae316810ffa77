import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { space } from '../../constants/theme';
import { useColors } from '../../hooks/useTheme';

/** Fills the screen with what went wrong and one way out. */
export function Failure({ title, message, action }) {
  const { top, bottom } = useSafeAreaInsets();
  const padding = { padding: space.lg, paddingTop: top + space.lg, paddingBottom: bottom + space.lg };
  return (
    <ScrollView
      style={{ backgroundColor: useColors().background }}
      contentContainerStyle={{ flexGrow: 1, ...padding }}
    >
      <EmptyState icon="alert-circle-outline" title={title} message={message}>
        <Button {...action} />
      </EmptyState>
    </ScrollView>
  );
}
