import { useState } from 'react';
import { DEFAULT_MARK } from '../../config/watermark';

// By Document, so that a sheet closed by accident opens as it was left, and never so on another Document.
const unapplied = new Map();

/** All that the sheet sets: a mark's fields, and the `version` that it goes on. */
export function useMarkSettings({ id }) {
  const [settings, setSettings] = useState(unapplied.get(id) ?? { ...DEFAULT_MARK, version: 'marked' });
  const setterOf = (field) => (value) => {
    unapplied.set(id, { ...settings, ...unapplied.get(id), [field]: value });
    setSettings(unapplied.get(id));
  };
  return { settings, setterOf, forget: () => unapplied.delete(id) };
}
