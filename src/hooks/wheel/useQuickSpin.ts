import { useEffect, useRef, useState } from 'react';

import { useSpinNavigation } from './useSpinNavigation';
import { useAppNavigation } from '../../navigation/routes';
import { useAppDispatch } from '../../store/hooks';
import { setQuickSpinEntries } from '../../store/slices/quickSpinSlice';
import { createQuickSpin, type QuickSpinFailure } from '../../store/thunks/createQuickSpin';

interface QuickSpin {
  isSearching: boolean;
  failure: QuickSpinFailure | null;
  startSearch: () => Promise<void>;
  /** Dismisses the failure, and discards the result of a search in progress. */
  cancelSearch: () => void;
}

export function useQuickSpin(): QuickSpin {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const { spinWheel } = useSpinNavigation();
  const [state, setState] = useState<'idle' | 'searching' | QuickSpinFailure>('idle');
  const currentSearch = useRef<Promise<unknown> | null>(null);

  function cancelSearch(): void {
    currentSearch.current = null;
    setState('idle');
  }

  useEffect(() => navigation.addListener('blur', cancelSearch), [navigation]);

  async function startSearch(): Promise<void> {
    setState('searching');
    const search = dispatch(createQuickSpin());
    currentSearch.current = search;
    const result = await search;
    if (currentSearch.current !== search) {
      return;
    }
    if (result.status !== 'success') {
      setState(result);
      return;
    }

    setState('idle');
    dispatch(setQuickSpinEntries(result.entries));
    spinWheel('temporary', 'onlyMatch');
  }

  return {
    isSearching: state === 'searching',
    failure: typeof state === 'string' ? null : state,
    startSearch,
    cancelSearch,
  };
}
