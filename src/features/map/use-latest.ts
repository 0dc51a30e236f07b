import { type RefObject, useLayoutEffect, useRef } from 'react';

/** The value of the last render, for handlers that the UI thread holds and that must therefore keep their identity. */
export function useLatest<Value>(value: Value): RefObject<Value> {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return latest;
}
