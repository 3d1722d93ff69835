import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Field, FIELD_BOX } from './Field';

interface PickerFieldProps {
  label: string;
  /** What is chosen, or what to say when nothing is. */
  text: string;
  icon: IconName;
  error?: string;
  onPress(): void;
}

/** A field whose value is chosen in a sheet. */
export function PickerField({ label, text, icon, error, onPress }: PickerFieldProps) {
  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={onPress}
        className={`${FIELD_BOX} gap-2 px-3 py-2 ${error ? 'border-red' : 'border-field'}`}
      >
        <Icon name={icon} tone="muted" size={20} />
        <Text className="flex-1">{text}</Text>
        <Icon name="chevron-down" tone="muted" size={20} />
      </Touchable>
    </Field>
  );
}
