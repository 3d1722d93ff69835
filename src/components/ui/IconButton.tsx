import { buttonVariants, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps extends Pick<ButtonProps, 'label' | 'onPress' | 'variant' | 'disabled'> {
  icon: IconName;
}

export function IconButton({ icon, label, variant = 'plain', ...props }: IconButtonProps) {
  const { box, tone } = buttonVariants[variant];
  return (
    <Touchable
      aria-label={label}
      className={`h-12 w-12 items-center justify-center rounded-full ${box}`}
      {...props}
    >
      <Icon name={icon} tone={tone} />
    </Touchable>
  );
}
