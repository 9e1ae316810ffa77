import BottomSheet, { BottomSheetFooter, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { createContext, use, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space } from '../constants/theme';
import { themedStyles } from '../hooks/useTheme';
import { strings } from '../locales';
import { IconButton } from './Button';
import { Footer } from './Footer';
import { Modal } from './Modal';
import { Text } from './Text';

// The library's own handle and background announce themselves as sliders.
const Background = ({ style }) => <View style={[style, useStyles().background]} />;
const Handle = () => <View style={useStyles().handle} />;

// The library takes a component, and a new one on each render would drop a press that is under way.
const FooterContent = createContext(null);

const PinnedFooter = (props) => <BottomSheetFooter {...props}>{use(FooterContent)}</BottomSheetFooter>;

/**
 * A bottom sheet, open while it is mounted; give it to a screen as its `overlay`. With
 * `dismissible={false}` a swipe or a tap outside does nothing, and only Close and Back call `onClose`.
 * `footer` stays in view below whatever scrolls.
 */
export function Sheet({ title, onClose, dismissible = true, footer, children, ...props }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The library's own allowance for a footer is left out of the sheet's height in a browser.
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Modal label={title} onClose={onClose} onTapOutside={dismissible ? onClose : undefined}>
      <FooterContent value={<Footer onHeight={setFooterHeight}>{footer}</Footer>}>
        <BottomSheet
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          topInset={insets.top + space.lg}
          enablePanDownToClose={dismissible}
          keyboardBlurBehavior="restore"
          onClose={() => onClose()}
          backgroundComponent={Background}
          handleComponent={Handle}
          footerComponent={footer && PinnedFooter}
          {...props}
        >
          <BottomSheetScrollView keyboardShouldPersistTaps="handled">
            <View
              style={[
                styles.content,
                { paddingBottom: footer ? footerHeight + space.md : insets.bottom + space.lg },
              ]}
            >
              <View style={styles.header}>
                <Text role="heading" variant="header" style={styles.title}>
                  {title}
                </Text>
                <IconButton icon="close" tone="secondary" label={strings.common.close} onPress={onClose} />
              </View>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </FooterContent>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  background: {
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.border,
  },
  content: { gap: space.md, paddingHorizontal: space.lg },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -space.sm },
  title: { flex: 1 },
}));
