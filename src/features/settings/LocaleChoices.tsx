import { View } from 'react-native';

import { Choices } from '@/components/ui/Choices';
import { useWording } from '@/providers/WordingProvider';
import { chooseLocale } from '@/stores/preferences';

// Each choice is written in its own script, so that it can be found from the other.
const languages = [
  { value: 'bn', label: 'বাংলা' },
  { value: 'en', label: 'English' },
] as const;

const digitStyles = [
  { value: 'bn', label: '১২৩' },
  { value: 'latin', label: '123' },
] as const;

/** Choosing a language also chooses its usual digits, which can then be changed. */
export function LocaleChoices() {
  const { t, locale } = useWording();
  return (
    <View className="flex-row flex-wrap justify-between gap-x-4">
      <Choices
        label={t('common.language')}
        options={languages}
        value={locale.language}
        onChange={(language) =>
          chooseLocale({ language, digitStyle: language === 'bn' ? 'bn' : 'latin' })
        }
      />
      <Choices
        label={t('common.digits')}
        options={digitStyles}
        value={locale.digitStyle}
        onChange={(digitStyle) => chooseLocale({ digitStyle })}
      />
    </View>
  );
}
