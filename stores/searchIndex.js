import { create } from 'zustand';

/** `byUri` has the index of each file of text. It is filled at the first search, and then `isLoaded`. */
export const useSearchIndex = create(() => ({ byUri: {}, isWanted: false, isLoaded: false }));

export const wantSearchIndex = () =>
  useSearchIndex.getState().isWanted || useSearchIndex.setState({ isWanted: true });
