import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { MIN_SAVING_PERCENT } from '../../config/compression';
import { strongerLevelWorthTrying } from '../../lib/compression/levels';
import { formatSize } from '../../lib/format';
import { strings } from '../../locales';

const text = strings.compression;

export function AlreadyOptimized({ level, bytesBefore, estimates, onTry }) {
  const stronger = estimates && strongerLevelWorthTrying(level, bytesBefore, estimates);
  return (
    <Notice message={text.alreadyOptimized}>
      <Text role="alert" variant="detail">
        {text.tooLittleSaved(text.levels[level].name, MIN_SAVING_PERCENT)}
      </Text>
      {stronger && (
        <Button
          label={text.tryLevel(text.levels[stronger].name, formatSize(estimates[stronger].sizeBytes))}
          onPress={() => onTry(stronger)}
        />
      )}
    </Notice>
  );
}
