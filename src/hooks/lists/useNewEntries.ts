import { useEffect, useState } from 'react';

import { useAppNavigation } from '../../navigation/routes';
import type { WheelEntry } from '../../utils/lists/wheelEntry';

/** A form adds its entries just before it opens the list. */
const MAX_OPENING_DELAY_MS = 1_000;

/** Returns the entries that were added on the way to this screen, or since it was last in front. */
export function useNewEntries(entries: WheelEntry[]): WheelEntry[] {
  const navigation = useAppNavigation();
  const [lastSeenAt, setLastSeenAt] = useState(() => Date.now() - MAX_OPENING_DELAY_MS);

  useEffect(() => navigation.addListener('blur', () => setLastSeenAt(Date.now())), [navigation]);

  return entries.filter(({ addedAt }) => Date.parse(addedAt) > lastSeenAt);
}
