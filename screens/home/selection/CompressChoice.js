import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionsLeft } from '../../../components/ActionsLeft';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { RadioCard } from '../../../components/RadioCard';
import { Segments } from '../../../components/Segments';
import { Sheet } from '../../../components/Sheet';
import { LEVEL_NAMES } from '../../../config/compression';
import { space } from '../../../constants/theme';
import { useActionsLeft } from '../../../hooks/usePremium';
import { editRulesOf } from '../../../lib/protection';
import { strings } from '../../../locales';
import { settings } from '../../../stores/settings';

const { compression } = strings;
const text = strings.selection.compress;

const isSigned = (document) => document.isSigned || document.protection === 'signed';

const CopyOnly = ({ documents, explain }) =>
  documents.length > 0 && <Notice tone="warning" message={explain(documents.map(({ title }) => title))} />;

/** Asks for one level for all, and whether copies are kept or originals replaced. */
export function CompressChoice({ chosen, onStart, onClose }) {
  const [level, setLevel] = useState(settings.get().compressionLevel);
  const [target, setTarget] = useState('copy');
  const isOverLimit = useActionsLeft() < chosen.length;
  const copyOnly = chosen.filter((document) => editRulesOf(document, 'compress').copyOnly);

  const footer = (
    <>
      <Button
        label={compression.start(compression.levels[level].name)}
        onPress={() => onStart({ level, replaces: target === 'replace' })}
      />
      <ActionsLeft />
    </>
  );
  return (
    <Sheet title={text.question(chosen.length)} onClose={onClose} footer={footer}>
      <CopyOnly documents={copyOnly.filter(isSigned)} explain={text.signed} />
      <CopyOnly documents={copyOnly.filter((document) => !isSigned(document))} explain={text.encrypted} />
      {copyOnly.length < chosen.length && (
        <Segments label={text.target} options={text.targets} value={target} onChange={setTarget} />
      )}
      <View role="radiogroup" aria-label={compression.level} style={styles.levels}>
        {LEVEL_NAMES.map((name) => (
          <RadioCard
            key={name}
            title={compression.levels[name].name}
            detail={compression.levels[name].use}
            selected={name === level}
            onPress={() => setLevel(name)}
          />
        ))}
      </View>
      {isOverLimit && <Notice message={text.eachCounts} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ levels: { gap: space.sm } });
