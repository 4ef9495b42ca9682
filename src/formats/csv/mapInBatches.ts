const BATCH_SIZE = 250;

export interface BatchOptions {
  /** Called between batches, with a ratio from 0 to 1. */
  onProgress?(ratio: number): void;
  signal?: AbortSignal;
}

/**
 * Maps `inputs` in batches and lets the event loop run between them, so that the screen stays
 * responsive. Resolves with null once `signal` is aborted.
 */
export async function mapInBatches<Input, Output>(
  inputs: readonly Input[],
  map: (input: Input) => Output,
  { onProgress, signal }: BatchOptions = {},
): Promise<Output[] | null> {
  const outputs: Output[] = [];
  for (let start = 0; start < inputs.length; start += BATCH_SIZE) {
    if (start > 0) {
      onProgress?.(start / inputs.length);
      await new Promise((resolve) => setTimeout(resolve, 0));
    }
    if (signal?.aborted) return null;
    outputs.push(...inputs.slice(start, start + BATCH_SIZE).map(map));
  }
  return outputs;
}
