import { BottomSheetTextInput } from '@gorhom/bottom-sheet';

import type { NativeComponents } from '@/services/types';

import { CameraView } from './CameraView';
import { DatePicker } from './DatePicker';

export const deviceComponents: NativeComponents = {
  CameraView,
  DatePicker,
  SheetTextInput: BottomSheetTextInput,
};
