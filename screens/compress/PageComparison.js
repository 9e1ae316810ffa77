import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PagePicture } from '../../components/PagePicture';
import { PageStepper } from '../../components/PageStepper';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { ZoomView } from '../../components/ZoomView';
import { radius, space } from '../../constants/theme';
import { themedStyles } from '../../hooks/useTheme';
import { strings } from '../../locales';

const text = strings.compression.result;

const VERSIONS = { original: text.before, compressed: text.after };

/** One page before and after. Both lie in the same zoomed view, so that switching compares the same spot. */
export function PageComparison({ result }) {
  const styles = useStyles();
  const stops = result.changedPages.length > 0 ? result.changedPages : undefined;
  const [index, setIndex] = useState(stops?.[0] ?? 0);
  const [shown, setShown] = useState('compressed');
  return (
    <View style={styles.comparison}>
      <Segments label={text.version} options={VERSIONS} value={shown} onChange={setShown} />
      <ZoomView key={index} style={styles.stage}>
        {['compressed', 'original'].map((version) => (
          <View
            key={version}
            aria-hidden={version !== shown}
            style={[StyleSheet.absoluteFill, version !== shown && styles.hidden]}
          >
            <PagePicture
              document={result[version]}
              index={index}
              size="zoom"
              allowDownscaling={false}
              label={text.picture(index + 1, VERSIONS[version])}
            />
          </View>
        ))}
      </ZoomView>
      <Text variant="caption" tone="secondary" centered>
        {text.zoomHint}
      </Text>
      <PageStepper index={index} count={result.original.pageCount} stops={stops} onChange={setIndex} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  comparison: { flexGrow: 1, gap: space.xs },
  stage: { minHeight: 150, marginTop: space.xs, borderRadius: radius.control, backgroundColor: colors.well },
  hidden: { opacity: 0 },
}));
