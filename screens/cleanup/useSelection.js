import { useMemo, useState } from 'react';
import { countPassedOver, emptiesASet, extrasOf } from '../../lib/likeness/extras';
import { strings } from '../../locales';
import { haptics } from '../../services/haptics';
import { showToast } from '../../stores/overlays';

const words = strings.cleanup;

/** What the user has ticked in one group. Whatever leaves the group leaves the selection. */
export function useSelection(group) {
  const [ticked, setTicked] = useState(() => new Set());
  const chosen = useMemo(() => group.assets.filter(({ id }) => ticked.has(id)), [group, ticked]);
  const ids = useMemo(() => new Set(chosen.map(({ id }) => id)), [chosen]);

  function toggle(id) {
    const next = new Set(ids);
    const wasTicked = next.delete(id);
    if (!wasTicked && emptiesASet(group, next.add(id))) {
      haptics.error();
      return showToast({ tone: 'primary', title: words.keepOne });
    }
    setTicked(next);
  }

  function selectSpare() {
    const extras = extrasOf(group);
    const passedOver = countPassedOver(group);
    if (passedOver > 0) {
      showToast({
        tone: 'primary',
        title: words.notSelected(passedOver),
        detail: group.sets ? words.mayDiffer : words.favoritesStay,
      });
    } else if (extras.length === 0) showToast({ tone: 'primary', title: words.favoritesStay });
    setTicked(new Set(extras.map(({ id }) => id)));
  }

  return { chosen, ids, toggle, selectSpare, clear: () => setTicked(new Set()) };
}
