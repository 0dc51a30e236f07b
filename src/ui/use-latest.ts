import { type RefObject, useLayoutEffect, useRef } from 'react';

/** The value of the last render, for a handler that must keep its identity and that no effect owns. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
