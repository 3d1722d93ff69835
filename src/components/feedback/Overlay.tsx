import type { PropsWithChildren } from 'react';
import { KeyboardAvoidingView, Modal, Pressable } from 'react-native';

import { layers } from '@/theme/layers';
import { ThemeScope } from '@/theme/ThemeScope';

import { TapShield } from '../layout/TapShield';

interface OverlayProps extends PropsWithChildren {
  label: string;
  /** False while another layer lies over this one. */
  isUncovered?: boolean;
  onClose(): void;
}

/** A layer over the dimmed screen. It has no animation, so one can follow another at once. */
export function Overlay({ label, isUncovered = true, onClose, children }: OverlayProps) {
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
        {isUncovered && <TapShield />}
      </ThemeScope>
    </Modal>
  );
}
