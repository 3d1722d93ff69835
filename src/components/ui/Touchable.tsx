import { Pressable, type GestureResponderEvent, type PressableProps } from 'react-native';

import { noteTap } from '@/stores/feedback';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress(): unknown;
}

/** Anything that can be tapped. It is a button unless given another role, and dims when pressed. */
export function Touchable({ onPress, className = '', ...props }: TouchableProps) {
  function press(event?: GestureResponderEvent) {
    const { pageX: x, pageY: y } = event?.nativeEvent ?? {};
    noteTap(x && y ? { x, y } : null);
    onPress();
  }
  const dimming = props.disabled ? 'opacity-50' : '';
  return (
    <Pressable
      role="button"
      onPress={press}
      className={`active:opacity-60 ${dimming} ${className}`}
      {...props}
    />
  );
}
