import { View } from 'react-native';

import { Row, type RowProps } from '../ui/Row';
import { Sheet } from './Sheet';

export interface MenuItem extends RowProps {
  onPress(): unknown;
}

interface MenuSheetProps {
  title: string;
  /** A false item is left out. */
  items: (MenuItem | false)[];
  onClose(): void;
}

/** A sheet of actions or choices. It closes when one is tapped. */
export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  function choose(item: MenuItem) {
    onClose();
    item.onPress();
  }
  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {items.map(
          (item, index) => item && <Row key={index} {...item} onPress={() => choose(item)} />,
        )}
      </View>
    </Sheet>
  );
}
