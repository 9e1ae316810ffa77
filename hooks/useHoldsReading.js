import { useEffect } from 'react';
import { holdReading } from '../stores/reading';

/** For what the user works in: no text is read, and no file changes by itself, while it is on screen. */
export const useHoldsReading = () => useEffect(holdReading, []);
