import {
  useCallback,
  useEffect,
  useMemo,
  useState,
  useSyncExternalStore,
} from 'react';
import { COLLECTIONS } from '../rules/collections/index.js';
import { useApp } from './AppContext';

/**
 * A collection's records, live; undefined for the moment it takes to load them.
 * For a dated collection, name the `months` that the screen shows.
 */
export const useRecords = (collection, months) => {
  const { records } = useApp();
  const [failure, setFailure] = useState(null);
  const subscribe = useCallback(
    listener => records.subscribe(collection, listener),
    [records, collection],
  );
  const list = useSyncExternalStore(subscribe, () =>
    records.peek(collection, months),
  );

  const [, setLoaded] = useState();
  const monthsKey = months?.join();
  const isMissing = !list;
  useEffect(() => {
    if (isMissing) {
      records
        .list(collection, monthsKey?.split(','))
        .then(setLoaded, setFailure);
    }
  }, [records, collection, monthsKey, isMissing]);

  if (failure) {
    throw failure;
  }
  return list;
};

/** One record, live: undefined while loading, null when there is none. */
export const useRecord = (collection, id) => {
  const list = useRecords(collection);
  return useMemo(
    () => list && (list.find(record => record.id === id) ?? null),
    [list, id],
  );
};

/** The one record of a collection of settings, or its defaults; undefined while loading. */
export const usePrefs = collection => {
  const list = useRecords(collection);
  return list && (list[0] ?? COLLECTIONS[collection].defaults);
};
