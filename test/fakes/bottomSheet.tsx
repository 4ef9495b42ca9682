// The real sheet closes only after layout events, which Jest does not send. This one opens and
// closes at once. Like the real one, it renders in a portal, above the screen's own contexts.
import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, useState } from 'react';
import { useSharedValue } from 'react-native-reanimated';

function BottomSheetModal({
  ref,
  containerComponent: Container,
  backdropComponent: Backdrop,
  children,
}) {
  const [isPresented, setIsPresented] = useState(false);
  const animatedIndex = useSharedValue(0);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));

  if (!isPresented) return null;
  return (
    <Portal>
      <Container>
        <Backdrop animatedIndex={animatedIndex} />
        {children}
      </Container>
    </Portal>
  );
}

export const fakeBottomSheet = {
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
  BottomSheetModal,
  BottomSheetModalProvider: PortalProvider,
};
