import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect, useImperativeHandle } from 'react';
import { TextInput, View } from 'react-native';

function CameraView({ ref, style, onReady, onError }) {
  useImperativeHandle(ref, () => ({ takePhoto: async () => 'file:///cache/camera.jpg' }));
  useEffect(() => {
    onReady();
  }, [onReady]);
  return <View testID="camera" style={style} onError={onError} />;
}

function DatePicker({ label, onChange, children }) {
  return (
    <View testID={`datePicker/${label}`} onPickDate={onChange}>
      {children(() => {})}
    </View>
  );
}

export const fakeNativeComponents = { CameraView, DatePicker, SheetTextInput: TextInput };

/** Picks `date` in the date field labelled `label`. */
export async function pickDate(label, date) {
  const picker = await screen.findByTestId(`datePicker/${label}`);
  await act(async () => fireEvent(picker, 'pickDate', date));
}
