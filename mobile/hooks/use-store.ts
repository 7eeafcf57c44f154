import { useCallback } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppDispatch, AppStore, RootState } from '@/store';
import type { AppThunk } from '@/store/context';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** A thunk as a plain function that stays the same between renders. */
export function useAction<Args extends unknown[], Result>(thunk: (...args: Args) => AppThunk<Result>) {
  const dispatch = useAppDispatch();
  return useCallback((...args: Args) => dispatch(thunk(...args)), [dispatch, thunk]);
}
