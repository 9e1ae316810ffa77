import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { TabScreen } from '../../components/Screen';
import { LANGUAGES } from '../../config/languages';
import { useJob } from '../../hooks/useJob';
import { clearHistory } from '../../jobs/codes/clearHistory';
import { strings } from '../../locales';
import { codes } from '../../stores/codes';
import { choose, confirm, showToast } from '../../stores/overlays';
import { settings } from '../../stores/settings';
import { AboutSection } from './AboutSection';
import { BackupSection } from './BackupSection';
import { PremiumSection } from './PremiumSection';
import { useBackup } from './useBackup';

const text = strings.settings;

const optionsOf = (labels) => Object.entries(labels).map(([value, label]) => ({ value, label }));

const CHOICES = {
  scanFilter: optionsOf(strings.scan.filters),
  compressionLevel: Object.entries(strings.compression.levels).map(([value, { name, use }]) => ({
    value,
    label: name,
    detail: use,
  })),
  readingLanguage: optionsOf(strings.text.languages),
  language: LANGUAGES.map(({ tag, name }) => ({ value: tag, label: name })),
};

// The list of languages is several screens long.
const chosenFirst = (options) => [
  ...options.filter(({ selected }) => selected),
  ...options.filter(({ selected }) => !selected),
];

function SettingRow({ name }) {
  const current = settings.useStore((state) => state[name]);
  const { run } = useJob();
  const options = CHOICES[name].map((option) => ({ ...option, selected: option.value === current }));
  const change = () =>
    run(async () => {
      const chosen = await choose({
        title: text[name],
        options: name === 'language' ? chosenFirst(options) : options,
      });
      if (chosen) await settings.update({ [name]: chosen.value });
    });
  return (
    <Row label={text[name]} detail={options.find(({ selected }) => selected)?.label} opens onPress={change} />
  );
}

function ClearHistoryRow() {
  const count = codes.useStore((state) => state.records.length);
  const { run } = useJob();
  const clear = () =>
    run(async () => {
      const question = { title: text.clearTitle, message: text.clearMessage, confirmLabel: text.clear };
      if (!(await confirm({ ...question, destructive: true }))) return;
      await clearHistory();
      showToast({ title: text.cleared });
    });
  return (
    <Row
      label={text.clearHistory}
      detail={text.historyDetail(count)}
      tone="error"
      disabled={count === 0}
      onPress={clear}
    />
  );
}

export function SettingsScreen() {
  const { overlay, ...backupActions } = useBackup();
  return (
    <TabScreen title={text.title} overlay={overlay}>
      <PremiumSection />
      <Card title={text.defaults}>
        {Object.keys(CHOICES).map((name) => (
          <SettingRow key={name} name={name} />
        ))}
      </Card>
      <BackupSection {...backupActions} />
      <Card title={text.history}>
        <ClearHistoryRow />
      </Card>
      <AboutSection />
    </TabScreen>
  );
}
