import { useDispatch, useSelector, useStore } from 'react-redux';

import { selectIsOnline } from './connectivitySlice';
import type { AppDispatch, AppStore, RootState } from './store';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

/** Returns whether actions that need the server are available. */
export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
