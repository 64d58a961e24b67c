import { useIsFocused } from 'expo-router';
import { type PropsWithChildren, useEffect, useEffectEvent } from 'react';
import { BackHandler, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Portal } from 'react-native-paper';
import Animated, { FadeIn } from 'react-native-reanimated';

import { brand } from '@/theme';

import { useOverlayStackEntry } from './OverlayHost';

const FADE_IN = FadeIn.duration(120);

interface OverlayProps {
  label: string;
  placement: 'center' | 'flex-end';
  onClose(): void;
}

function VisibleOverlay({ label, placement, onClose, children }: PropsWithChildren<OverlayProps>) {
  const closeOverlay = useEffectEvent(onClose);
  const { isCovered } = useOverlayStackEntry();

  // BackHandler calls the latest subscriber first, so subscribing once keeps the topmost overlay first.
  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      closeOverlay();
      return true;
    });
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <Animated.View entering={FADE_IN} style={styles.backdrop}>
        <View
          role="dialog"
          aria-modal
          aria-hidden={isCovered}
          aria-label={label}
          onAccessibilityEscape={onClose}
          style={styles.dialog}
        >
          <KeyboardAvoidingView behavior="padding" style={[styles.content, { justifyContent: placement }]}>
            <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
            {children}
          </KeyboardAvoidingView>
        </View>
      </Animated.View>
    </Portal>
  );
}

/** A modal layer above the screens and below toasts. Android's back button and the backdrop close it. */
export function Overlay(props: PropsWithChildren<OverlayProps>) {
  // A portal would otherwise also cover a screen that opens later, such as the record of a tapped push.
  return useIsFocused() ? <VisibleOverlay {...props} /> : null;
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: brand.backdrop },
  dialog: { flex: 1 },
  content: { flex: 1 },
});
