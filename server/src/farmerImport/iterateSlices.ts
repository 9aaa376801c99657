import { setImmediate } from 'node:timers/promises';

interface Sliceable<Slice> {
  length: number;
  slice(start: number, end: number): Slice;
}

/** Yields consecutive slices of `values`, and lets the event loop serve other requests between them. */
export async function* iterateSlices<Slice>(
  values: Sliceable<Slice>,
  sliceLength: number,
): AsyncGenerator<Slice> {
  for (let offset = 0; offset < values.length; offset += sliceLength) {
    yield values.slice(offset, offset + sliceLength);
    await setImmediate();
  }
}
