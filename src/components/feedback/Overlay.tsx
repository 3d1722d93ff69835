import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, Pressable } from 'react-native';

import { layers } from '@/theme/layers';
import { ThemeScope } from '@/theme/ThemeScope';

interface OverlayProps extends PropsWithChildren {
  label: string;
  onClose(): void;
}

/** A layer over the dimmed screen. It has no animation, so one can follow another at once. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <ThemeScope>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={() => onClose()}
          className="absolute inset-0 bg-scrim"
        />
        <KeyboardAvoidingView behavior="padding" className="flex-1" style={layers.passThrough}>
          {children}
        </KeyboardAvoidingView>
      </ThemeScope>
    </Modal>
  );
}
