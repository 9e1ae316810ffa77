import { useCallback, useEffect, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { oldestFirst, toggled } from '../../../lib/ordering';
import { documents } from '../../../stores/library';

/**
 * What is ticked on Home. `chosen` holds, in the order picked, only what is `listed` now, so that no action
 * reaches a Document that a search or a folder hides. Those are counted as `outOfView`.
 */
export function useSelection(listed) {
  const [ticked, setTicked] = useState(null);
  const chosen = useMemo(() => {
    if (!ticked) return [];
    const byId = new Map(listed.map((document) => [document.id, document]));
    return ticked.flatMap((id) => byId.get(id) ?? []);
  }, [listed, ticked]);
  const places = useMemo(() => new Map(chosen.map(({ id }, index) => [id, index + 1])), [chosen]);
  const toggle = useCallback((id) => setTicked((ids) => toggled(ids ?? [], id)), []);
  // A search's keyboard would cover the actions.
  useEffect(() => {
    if (ticked?.length) Keyboard.dismiss();
  }, [ticked]);

  function selectAll() {
    const hidden = ticked.filter((id) => !places.has(id));
    setTicked([...hidden, ...oldestFirst(listed, 'createdAt').map(({ id }) => id)]);
  }

  return {
    isOn: ticked !== null,
    chosen,
    hasAll: listed.length > 0 && chosen.length === listed.length,
    outOfView: (ticked ?? []).filter(documents.get).length - chosen.length,
    placeOf: (id) => (ticked ? (places.get(id) ?? 0) : undefined),
    toggle,
    selectAll,
    selectNone: () => setTicked([]),
    leave: () => setTicked(null),
  };
}
