import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { PagePicture } from '../../components/PagePicture';
import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { OUTLINE_UNITS_PER_EM, outlineMark } from '../../jobs/watermark/outlineMark';
import { placeMark } from '../../lib/watermark/placement';
import { strings } from '../../locales';

const SHARE_OF_WINDOW = 0.27;

/** Keeps the last outline until the next is ready. Text that cannot be drawn has none; Apply says why. */
function useOutline(text) {
  const [outline, setOutline] = useState(null);
  useEffect(() => {
    let isWanted = true;
    outlineMark(text)
      .catch(() => null)
      .then((found) => isWanted && setOutline(found));
    return () => {
      isWanted = false;
    };
  }, [text]);
  return outline;
}

function MarkOverlay({ outline, page, mark }) {
  const [a, b, c, d, x, y] = placeMark(outline.ink, mark.angle, page);
  // SVG's y runs downwards.
  const matrix = [...[a, -b, c, -d].map((value) => value / OUTLINE_UNITS_PER_EM), x, page.height - y];
  return (
    <Svg viewBox={`0 0 ${page.width} ${page.height}`} width="100%" height="100%">
      <Path
        d={outline.path}
        transform={`matrix(${matrix.map((value) => value.toFixed(6)).join(' ')})`}
        fill={mark.color}
        fillOpacity={mark.opacity / 100}
      />
    </Svg>
  );
}

/** The Document's first page with `mark` over it, placed by the same rule as in the file. */
export function MarkPreview({ document, mark }) {
  const styles = useStyles();
  const [page, setPage] = useState(null);
  const outline = useOutline(mark.text);
  return (
    <View style={[styles.stage, { height: useWindowDimensions().height * SHARE_OF_WINDOW }]}>
      <View style={styles.page}>
        <PagePicture
          document={document}
          label={strings.watermark.preview}
          onLoad={({ source }) => setPage({ width: source.width, height: source.height })}
        />
        <View aria-hidden style={StyleSheet.absoluteFill}>
          {page && outline && <MarkOverlay outline={outline} page={page} mark={mark} />}
        </View>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: { padding: space.sm, borderRadius: radius.control, backgroundColor: colors.well },
  page: { flex: 1 },
}));
