import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { MIN_SAVING_PERCENT } from '../../config/compression';
import { strongerLevelWorthTrying } from '../../lib/compression/levels';
import { formatSize } from '../../lib/format';
import { strings } from '../../locales';

const text = strings.compression;

export function AlreadyOptimized({ level, bytesBefore, sizes, onTry }) {
  const stronger = sizes && strongerLevelWorthTrying(level, bytesBefore, sizes);
  return (
    <Notice message={text.alreadyOptimized}>
      <Text role="alert" variant="detail">
        {text.tooLittleSaved(text.levels[level].name, MIN_SAVING_PERCENT)}
      </Text>
      {stronger && (
        <Button
          label={text.tryLevel(text.levels[stronger].name, formatSize(sizes[stronger]))}
          onPress={() => onTry(stronger)}
        />
      )}
    </Notice>
  );
}
