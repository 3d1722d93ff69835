import { useIsFocused } from 'expo-router';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsUncovered } from '@/stores/feedback';
import { layers } from '@/theme/layers';

import { FeedbackOutlet } from '../feedback/FeedbackOutlet';
import { Button, type ButtonProps } from '../ui/Button';
import { Header, type HeaderProps } from './Header';
import { TapShield } from './TapShield';

export interface ScreenProps extends HeaderProps, PropsWithChildren {
  /** The one or two main buttons, each with `flex-1`, in a bar that stays above the keyboard. */
  footer?: ReactNode;
  /** A button that floats over the bottom right corner. */
  floating?: ButtonProps;
  /** False leaves scrolling and gutters to the content, such as a `List`. */
  scrolls?: boolean;
  /** True where the tab bar already keeps clear of the home bar. */
  isTab?: boolean;
  /** True where the bottom of the content matters most: a toast shortens it instead of covering it. */
  toastTakesRoom?: boolean;
}

function FocusedOutlet() {
  return useIsFocused() ? <FeedbackOutlet /> : null;
}

function ShieldOnArrival() {
  const isUncovered = useIsUncovered();
  return useIsFocused() && isUncovered ? <TapShield /> : null;
}

/** Every screen's frame: safe area, header, keyboard, main actions and feedback. */
export function Screen({
  footer,
  floating,
  scrolls = true,
  isTab,
  toastTakesRoom,
  children,
  ...header
}: ScreenProps) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  const safeArea = {
    paddingTop: top,
    paddingBottom: isTab ? 0 : bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    <View role="main" style={safeArea} className="flex-1 bg-page">
      <KeyboardAvoidingView behavior="padding" className="w-full max-w-content flex-1 self-center">
        <Header hasBack={!isTab} {...header} />
        <View className="flex-1">
          {scrolls ? (
            <ScrollView
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerClassName={`grow gap-3 px-5 pt-1 ${floating ? 'pb-24' : 'pb-5'}`}
            >
              {children}
            </ScrollView>
          ) : (
            children
          )}
          <View
            style={layers.passThrough}
            className={`items-end ${toastTakesRoom ? '' : 'absolute inset-x-0 bottom-0'}`}
          >
            <FocusedOutlet />
            {floating && (
              <View style={layers.floating} className="mb-3 mr-5 rounded-control">
                <Button {...floating} className="px-4" />
              </View>
            )}
          </View>
        </View>
        {footer && (
          <View
            style={layers.floating}
            className="mx-3 mb-2 flex-row gap-2 rounded-card border border-line bg-card p-2"
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
      <ShieldOnArrival />
    </View>
  );
}
