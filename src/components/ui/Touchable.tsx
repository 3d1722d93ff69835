import { Pressable, type PressableProps } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'onPress'> {
  onPress(): unknown;
}

/** Anything that can be tapped. It is a button unless given another role, and dims when pressed. */
export function Touchable({ onPress, className = '', ...props }: TouchableProps) {
  const dimming = props.disabled ? 'opacity-50' : '';
  return (
    <Pressable
      role="button"
      onPress={() => void onPress()}
      className={`active:opacity-60 ${dimming} ${className}`}
      {...props}
    />
  );
}
