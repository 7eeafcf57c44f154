import { useIsFocused } from '@react-navigation/native';
import { useRef } from 'react';
import type { RootState } from '@/store';
import { useAppSelector } from './use-store';

/** Keeps its last value while the screen is hidden, so that a hidden tab does no work on each change. */
export function useFrontSelector<T>(selector: (state: RootState) => T): T {
  const isInFront = useIsFocused();
  const last = useRef<{ value: T }>(null);
  return useAppSelector((state) => {
    if (isInFront || !last.current) last.current = { value: selector(state) };
    return last.current.value;
  });
}
