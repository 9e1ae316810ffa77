import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagePicture } from '../../components/PagePicture';
import { fixedColors } from '../../constants/theme';
import { useLoaded } from '../../hooks/useLoaded';
import { findWordsOn } from '../../jobs/search/findMatch';
import { strings } from '../../locales';

const OVERHANG = 2;

/** Where a word is in the `frame` that its page's `picture` is fitted into. */
function placeOf(word, picture, frame) {
  const scale = Math.min(frame.width / picture.width, frame.height / picture.height);
  const [width, height] = [scale * picture.width, scale * picture.height];
  return {
    left: (frame.width - width) / 2 + word.x * width - OVERHANG,
    top: (frame.height - height) / 2 + word.y * height - OVERHANG,
    width: word.width * width + 2 * OVERHANG,
    height: word.height * height + 2 * OVERHANG,
  };
}

/** A page's picture, with the words marked that the route is to `find`. */
export function SearchedPage({ document, index, ...props }) {
  const { find } = useLocalSearchParams();
  const [frame, setFrame] = useState(null);
  const [picture, setPicture] = useState(null);
  const words = useLoaded(find && `${document.text?.uri} ${index} ${find}`, () =>
    findWordsOn(document, index, find),
  );
  return (
    <View style={styles.frame} onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}>
      <PagePicture document={document} index={index} onLoad={({ source }) => setPicture(source)} {...props} />
      {frame &&
        picture &&
        words?.map((word, place) => (
          <View
            key={place}
            role="img"
            aria-label={strings.text.foundWord(word.text)}
            style={[styles.mark, placeOf(word, picture, frame)]}
          />
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  mark: { position: 'absolute', borderRadius: 2, borderWidth: 1, ...fixedColors.foundOnPaper },
});
