import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Notice } from '../../components/Notice';
import { Segments } from '../../components/Segments';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { LEVEL_NAMES } from '../../config/compression';
import { space } from '../../constants/theme';
import { useIsSmallPhone } from '../../hooks/useIsSmallPhone';
import { useColors } from '../../hooks/useTheme';
import { wouldLoseText } from '../../lib/compression/losses';
import { describeError } from '../../lib/errors';
import { formatSize } from '../../lib/format';
import { isPdfPage } from '../../lib/pages/pageList';
import { editRulesOf } from '../../lib/protection';
import { strings } from '../../locales';
import { CompressFooter } from './CompressFooter';
import { CompressResult } from './CompressResult';
import { FitChoices } from './FitChoices';
import { LevelCard } from './LevelCard';
import { SwitchRow } from './SwitchRow';
import { useCompression } from './useCompression';

const text = strings.compression;

function Summary({ document, isRefining }) {
  const colors = useColors();
  return (
    <View style={styles.summary}>
      <Text variant="detail" tone="secondary" style={styles.fill}>
        {text.currentSize(formatSize(document.sizeBytes), strings.common.pages(document.pageCount))}
      </Text>
      {isRefining && <ActivityIndicator color={colors.tertiary} aria-label={text.refining} />}
    </View>
  );
}

function Warnings({ document, estimateError }) {
  const { warning } = editRulesOf(document, 'compress');
  return (
    <>
      {warning && <Notice tone="warning" message={warning} />}
      {estimateError && <Notice tone="error" message={text.estimateFailed(describeError(estimateError))} />}
    </>
  );
}

function Switches({ document, choice, estimates, disabled, onChange }) {
  const isSmallPhone = useIsSmallPhone();
  const hasPdfPages = document.pages.some(isPdfPage);
  const propsOf = (name) => ({
    label: text.switches[name].label,
    detail: !(isSmallPhone && hasPdfPages) && text.switches[name].detail,
    value: choice[name],
    disabled,
    onChange: (isOn) => onChange({ [name]: isOn }),
  });
  const warning = wouldLoseText(choice, document.sizeBytes, estimates.levels) && text.rasterizeWarning;
  return (
    <View>
      <SwitchRow {...propsOf('bilevel')} />
      {hasPdfPages && <SwitchRow {...propsOf('keepText')} warning={warning} />}
    </View>
  );
}

export function CompressSheet({ document, onClose }) {
  const compression = useCompression(document);
  const { choice, estimates, job, setback, result, choose } = compression;
  if (result) return <CompressResult result={result} onBack={compression.back} onDone={onClose} />;

  const shared = { bytesBefore: document.sizeBytes, estimates, disabled: job.busy };
  const footer = <CompressFooter document={document} compression={compression} />;
  return (
    <Sheet title={text.title} onClose={onClose} dismissible={!job.busy} footer={footer}>
      <Summary document={document} isRefining={!job.busy && !estimates.settled && !estimates.error} />
      <Warnings document={document} estimateError={estimates.error} />
      <Segments
        label={text.aim}
        options={text.aims}
        value={choice.aim}
        onChange={(aim) => !job.busy && choose({ aim })}
      />
      {choice.aim === 'fit' ? (
        <FitChoices
          {...shared}
          fitBytes={choice.fitBytes}
          showsForecast={!setback && document.sizeBytes > choice.fitBytes}
          onChange={(fitBytes) => choose({ fitBytes })}
        />
      ) : (
        <View role="radiogroup" aria-label={text.level} style={styles.levels}>
          {LEVEL_NAMES.map((level) => (
            <LevelCard
              key={level}
              {...shared}
              level={level}
              selected={level === choice.level}
              onPress={() => choose({ level })}
            />
          ))}
        </View>
      )}
      <Switches
        document={document}
        choice={choice}
        estimates={estimates}
        disabled={job.busy}
        onChange={choose}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  summary: { flexDirection: 'row', alignItems: 'center', marginTop: -space.md },
  levels: { gap: space.sm },
});
