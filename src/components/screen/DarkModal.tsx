import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ThemeContext } from '@/themes/ThemeContext';
import { darkTheme } from '@/themes/themes';

import { TopBar } from './TopBar';
import { useBottomInsets } from './useBottomInsets';

interface DarkModalProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A full-screen frame for the camera or a photo, dark in both themes. Open while mounted. */
export function DarkModal({ title, onClose, children }: DarkModalProps): ReactNode {
  const { top, left, right } = useSafeAreaInsets();
  const { margin } = useBottomInsets();
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      backdropColor={darkTheme.colors.background}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ThemeContext value={darkTheme}>
        <StatusBar style="light" />
        <View
          style={[
            styles.frame,
            { paddingTop: top, paddingLeft: left, paddingRight: right, paddingBottom: margin },
          ]}
        >
          <TopBar title={title} onClose={onClose} />
          {children}
        </View>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: darkTheme.colors.background },
});
