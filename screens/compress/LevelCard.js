import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { RadioCard } from '../../components/RadioCard';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { encodingOf, isWorthKeeping, percentSaved } from '../../lib/compression/levels';
import { formatSize } from '../../lib/format';
import { strings } from '../../locales';

const text = strings.compression;

const ICONS = { low: 'print-outline', medium: 'mail-outline', strong: 'contract-outline' };

function Figures({ bytesBefore, bytes, error }) {
  if (bytes && isWorthKeeping(bytesBefore, bytes)) {
    return (
      <>
        <Text variant="chip">{text.estimate(formatSize(bytes))}</Text>
        <Badge tone="success" label={text.saved(percentSaved(bytesBefore, bytes))} />
      </>
    );
  }
  const withoutFigure = error ? text.noEstimate : text.estimating;
  return (
    <Text variant="chip" tone="secondary">
      {bytes ? text.alreadyOptimized : withoutFigure}
    </Text>
  );
}

export function LevelCard({ level, bilevel, bytesBefore, estimates, ...props }) {
  const { sizes, settled, error } = estimates;
  const { name, use } = text.levels[level];
  const isRefining = !settled && !error;
  return (
    <RadioCard
      title={name}
      detail={text.levelDetail(use, encodingOf(level, bilevel).dpi)}
      icon={ICONS[level]}
      aria-busy={isRefining}
      // The unrounded figure, for measuring the estimates in a browser.
      dataSet={{ estimate: sizes?.[level] }}
      {...props}
    >
      <View style={styles.figures}>
        <Figures bytesBefore={bytesBefore} bytes={sizes?.[level]} error={error} />
      </View>
    </RadioCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: 2 },
});
