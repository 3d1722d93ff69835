import { useIsFocused } from 'expo-router';
import { useId, useLayoutEffect, type PropsWithChildren, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWording } from '@/providers/WordingProvider';
import { registerSheet, useIsUncovered } from '@/stores/feedback';

import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';
import { FeedbackOutlet } from './FeedbackOutlet';
import { Overlay } from './Overlay';

interface SheetProps extends PropsWithChildren {
  title: string;
  onClose(): void;
  /** Buttons pinned under the content. */
  footer?: ReactNode;
  /** False gives a tall sheet without gutters, whose content scrolls itself, such as a `List`. */
  scrolls?: boolean;
}

function OpenSheet({ title, onClose, footer, scrolls = true, children }: SheetProps) {
  const { t } = useWording();
  const { bottom } = useSafeAreaInsets();
  const id = useId();
  const isUncovered = useIsUncovered(id);
  useLayoutEffect(() => registerSheet(id), [id]);

  return (
    <Overlay label={title} isUncovered={isUncovered} onClose={onClose}>
      <View
        style={{ paddingBottom: bottom }}
        className={`mt-auto max-h-[94%] w-full max-w-content self-center rounded-t-card bg-card ${scrolls ? '' : 'h-[94%]'}`}
      >
        <View className="mt-2 h-1 w-12 self-center rounded-full bg-line" />
        <View className="flex-row items-center pl-5 pr-2">
          <Text role="heading" strong size="heading" className="flex-1">
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {scrolls ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="gap-3 px-5 pb-4"
          >
            {children}
          </ScrollView>
        ) : (
          <View className="flex-1">{children}</View>
        )}
        <FeedbackOutlet sheetId={id} />
        {footer && <View className="flex-row gap-2 border-t border-line px-5 py-3">{footer}</View>}
      </View>
    </Overlay>
  );
}

/** A bottom sheet. It is open for as long as it is rendered and its screen is in front. */
export function Sheet(props: SheetProps) {
  return useIsFocused() ? <OpenSheet {...props} /> : null;
}
