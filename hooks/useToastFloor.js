import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { create } from 'zustand';

const useFloors = create(() => ({ floors: [] }));

/** While its screen is in front, toasts stay this many points above the bottom, clear of its controls. */
export function useToastsAbove(height) {
  useFocusEffect(
    useCallback(() => {
      const floor = { height };
      useFloors.setState(({ floors }) => ({ floors: [...floors, floor] }));
      return () => useFloors.setState(({ floors }) => ({ floors: floors.filter((each) => each !== floor) }));
    }, [height]),
  );
}

export const useToastFloor = () =>
  useFloors(({ floors }) => Math.max(0, ...floors.map(({ height }) => height)));
