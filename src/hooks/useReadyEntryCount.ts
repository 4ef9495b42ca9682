export function useReadyEntryCount(): number {
  return 0;
}
