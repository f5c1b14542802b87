import { useNavigation } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { type Read, readCache } from '../store/readCache';

/**
 * What the logbook holds, kept current while the screen is in front; `undefined` while it loads.
 * With `keepPrevious`, a read with new arguments shows the last result meanwhile.
 */
export function useRead<T>(read: Read<T>, { keepPrevious = false } = {}): T | undefined {
  const navigation = useNavigation();
  // Asked when a write comes, not on each change of screen, which would redraw every list behind it.
  const enabled = ({ state }: { state: { data?: T } }): boolean =>
    state.data === undefined || navigation.isFocused();
  const placeholderData = keepPrevious ? keepPreviousData : undefined;
  return useQuery({ ...read, enabled, placeholderData, throwOnError: true }, readCache).data;
}

/** For an editor's starting values: never an outdated copy, and never changed under the user's hands. */
export function useReadOnce<T>(read: Read<T>): T | undefined {
  const [first, setFirst] = useState<{ value: T }>();
  const { data, isStale } = useQuery({ ...read, subscribed: !first, throwOnError: true }, readCache);
  if (!first && data !== undefined && !isStale) setFirst({ value: data });
  return first?.value;
}
