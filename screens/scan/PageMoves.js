import { StyleSheet } from 'react-native';
import { ActionRow, Button } from '../../components/Button';
import { space } from '../../constants/theme';
import { reportError } from '../../jobs/reportError';
import { movePage } from '../../jobs/scan/editDraft';
import { movesFrom, typedPlace } from '../../lib/pages/pageOrder';
import { strings } from '../../locales';
import { askText, choose } from '../../stores/overlays';

const { moves: labels, moveTo } = strings.scan.review;

const FAR_MOVES = { first: 'play-skip-back-outline', last: 'play-skip-forward-outline' };
const TO_NUMBER = { label: moveTo.number, icon: 'keypad-outline' };

/** The ways to move a page that need no dragging. */
export function PageMoves({ draftId, pageId, index, count }) {
  const moves = new Map(movesFrom(index, count));
  const move = (to) => movePage(draftId, pageId, to).catch(reportError);

  async function moveFar() {
    const far = Object.entries(FAR_MOVES)
      .filter(([name]) => moves.has(name))
      .map(([name, icon]) => ({ label: labels[name], icon, to: moves.get(name) }));
    const choice = await choose({ title: moveTo.title(index + 1), options: [...far, TO_NUMBER] });
    if (choice !== TO_NUMBER) return choice && move(choice.to);
    return askText({
      title: moveTo.title(index + 1),
      label: moveTo.label(count),
      confirmLabel: moveTo.confirm,
      input: { inputMode: 'numeric' },
      onSubmit: async (text) => movePage(draftId, pageId, typedPlace(text, count)),
    });
  }

  return (
    <ActionRow>
      {['earlier', 'later'].map((name) => (
        <Button
          repeats
          key={name}
          kind="tinted"
          label={labels[name]}
          disabled={!moves.has(name)}
          style={styles.move}
          onPress={() => move(moves.get(name))}
        />
      ))}
      <Button kind="tinted" label={moveTo.open} style={styles.move} onPress={moveFar} />
    </ActionRow>
  );
}

const styles = StyleSheet.create({ move: { flex: 1, paddingHorizontal: space.xs } });
