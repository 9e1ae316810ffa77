import { useMemo, useState } from 'react';
import { emptiesASet, spareIds } from '../../lib/likeness/keepOne';
import { strings } from '../../locales';
import { haptics } from '../../services/haptics';
import { showToast } from '../../stores/overlays';

const words = strings.cleanup;

/** What the user has ticked in one group. Whatever leaves the group leaves the selection. */
export function useSelection(groups, kind) {
  const [ticked, setTicked] = useState(() => new Set());
  const chosen = useMemo(
    () => groups[kind].assets.filter(({ id }) => ticked.has(id)),
    [groups, kind, ticked],
  );
  const ids = useMemo(() => new Set(chosen.map(({ id }) => id)), [chosen]);

  function toggle(id) {
    const next = new Set(ids);
    const wasTicked = next.delete(id);
    if (!wasTicked && emptiesASet(groups, next.add(id))) {
      haptics.error();
      return showToast({ tone: 'primary', title: words.keepOne });
    }
    setTicked(next);
  }

  function selectSpare() {
    const spare = spareIds(groups, kind);
    if (spare.size === 0) showToast({ tone: 'primary', title: words.nothingSpare });
    setTicked(spare);
  }

  return { chosen, ids, toggle, selectSpare, clear: () => setTicked(new Set()) };
}
