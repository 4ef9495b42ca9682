import { selectCoolingGroups } from '@/store/coolingSelectors';
import { useAppSelector } from '@/store/hooks';

import { useToday } from './useToday';

export function useReadyEntryCount(): number {
  const today = useToday();
  return useAppSelector((state) => selectCoolingGroups(state, today).ready.length);
}
