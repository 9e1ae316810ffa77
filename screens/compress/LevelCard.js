import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { RadioCard } from '../../components/RadioCard';
import { Text } from '../../components/Text';
import { space } from '../../constants/theme';
import { useIsSmallPhone } from '../../hooks/useIsSmallPhone';
import { isWorthKeeping, percentSaved } from '../../lib/compression/levels';
import { formatSize } from '../../lib/format';
import { strings } from '../../locales';

const text = strings.compression;

const ICONS = { low: 'print-outline', medium: 'mail-outline', strong: 'contract-outline' };

function Figures({ bytesBefore, bytes, error, showsSaving }) {
  if (bytes && isWorthKeeping(bytesBefore, bytes)) {
    return (
      <>
        <Text variant="chip">{text.estimate(formatSize(bytes))}</Text>
        {showsSaving && <Badge tone="success" label={text.saved(percentSaved(bytesBefore, bytes))} />}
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

export function LevelCard({ level, bytesBefore, estimates, ...props }) {
  const isSmallPhone = useIsSmallPhone();
  const { levels, settled, error } = estimates;
  const { name, use } = text.levels[level];
  const bytes = levels?.[level].sizeBytes;
  const figures = (
    <Figures bytesBefore={bytesBefore} bytes={bytes} error={error} showsSaving={!isSmallPhone} />
  );
  return (
    <RadioCard
      title={name}
      aside={isSmallPhone && figures}
      detail={use}
      icon={ICONS[level]}
      aria-busy={!settled && !error}
      // The unrounded figure, for measuring the estimates in a browser.
      dataSet={{ estimate: bytes }}
      {...props}
    >
      {!isSmallPhone && <View style={styles.figures}>{figures}</View>}
    </RadioCard>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: 2 },
});
