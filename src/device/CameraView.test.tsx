import { render } from '@testing-library/react-native';
import { CameraView as ExpoCameraView } from 'expo-camera';
import { createRef } from 'react';

import { CameraView } from './CameraView';

it('resolves takePhoto with the URI of the picture', async () => {
  jest
    .spyOn(ExpoCameraView.prototype, 'takePictureAsync')
    .mockResolvedValue({ uri: 'file:///a.jpg' });
  const ref = createRef();
  render(<CameraView ref={ref} onReady={jest.fn()} onError={jest.fn()} />);

  expect(await ref.current.takePhoto()).toBe('file:///a.jpg');
});
