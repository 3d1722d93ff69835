import { useWording } from '@/providers/WordingProvider';

import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Input, type InputProps } from './Input';

interface SearchBoxProps extends Pick<InputProps, 'label' | 'autoFocus' | 'onFocusChange'> {
  value: string;
  onChange(text: string): void;
}

export function SearchBox({ onChange, ...input }: SearchBoxProps) {
  const { t } = useWording();
  return (
    <Input
      role="searchbox"
      placeholder={input.label}
      onChangeText={onChange}
      autoCapitalize="none"
      enterKeyHint="search"
      leading={<Icon name="magnify" tone="muted" size={22} />}
      trailing={
        input.value !== '' && (
          <IconButton icon="close" label={t('common.clearSearch')} onPress={() => onChange('')} />
        )
      }
      {...input}
    />
  );
}
