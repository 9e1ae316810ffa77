import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { PagePicture } from '../../components/PagePicture';
import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { OUTLINE_UNITS_PER_EM } from '../../jobs/watermark/outlineMark';
import { placeMark } from '../../lib/watermark/placement';
import { strings } from '../../locales';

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
export function MarkPreview({ document, mark, outline }) {
  const styles = useStyles();
  const [page, setPage] = useState(null);
  return (
    <View style={styles.stage}>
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
  stage: { flex: 1, padding: space.sm, borderRadius: radius.control, backgroundColor: colors.well },
  page: { flex: 1 },
}));
