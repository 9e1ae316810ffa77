import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Modal } from '../../components/Modal';
import { PagePicture } from '../../components/PagePicture';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TileList } from '../../components/TileList';
import { Touchable } from '../../components/Touchable';
import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { pagesOf } from '../../lib/pages/pageList';
import { strings } from '../../locales';

const text = strings.library.document;

/** A grid of a Document's pages, in which a tap jumps to one. */
export function AllPages({ document, pageIndex, onShowPage, onClose }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const renderTile = (_, index) => (
    <Touchable
      label={text.goToPage(index + 1)}
      aria-current={index === pageIndex && 'page'}
      onPress={() => {
        onShowPage(index);
        onClose();
      }}
    >
      <View style={[styles.picture, index === pageIndex && styles.current]}>
        <PagePicture document={document} index={index} size="tile" />
      </View>
      <Text variant="label" tone={index === pageIndex ? 'primary' : 'secondary'} centered>
        {index + 1}
      </Text>
    </Touchable>
  );
  return (
    <Modal label={text.allPages} onClose={onClose}>
      <Screen title={text.allPages} scroll={false} onBack={onClose}>
        <TileList
          items={pagesOf(document)}
          columns={3}
          renderTile={renderTile}
          ListFooterComponent={<View style={{ height: bottom }} />}
        />
      </Screen>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  picture: {
    aspectRatio: 0.75,
    marginBottom: space.xs,
    padding: space.xs,
    borderWidth: 2,
    borderColor: colors.well,
    borderRadius: radius.control,
    backgroundColor: colors.well,
  },
  current: { borderColor: colors.primary },
}));
