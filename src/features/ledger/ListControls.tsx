import { useState } from 'react';
import { View } from 'react-native';

import { MenuSheet } from '@/components/feedback/MenuSheet';
import { SearchBox } from '@/components/forms/SearchBox';
import { Choices } from '@/components/ui/Choices';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { contactFilters, contactSorts, type ContactListing } from '@/data/contacts/list';
import { useIsCramped } from '@/hooks/use-is-cramped';
import { useWording } from '@/providers/WordingProvider';

import type { Search } from './use-search';

export type ListView = Pick<ContactListing, 'sort' | 'filter'>;

const sortIcons = {
  recent: 'sort-clock-descending-outline',
  name: 'sort-alphabetical-ascending',
  balance: 'sort-numeric-descending',
} as const;

interface ListControlsProps {
  search: Search;
  view: ListView;
  onChange(change: Partial<ListView>): void;
}

/** The search box, with the sort and the filters, which make way while it is in use. */
export function ListControls({ search, view, onChange }: ListControlsProps) {
  const { t } = useWording();
  const isCramped = useIsCramped();
  const [isSorting, setIsSorting] = useState(false);
  return (
    <View>
      <View className={`flex-row items-center ${search.isOpen ? '-ml-4 pb-1' : 'gap-2'}`}>
        {search.isOpen && (
          <IconButton icon="arrow-left" label={t('ledger.closeSearch')} onPress={search.close} />
        )}
        <View className="flex-1">
          <SearchBox
            label={t(isCramped ? 'common.search' : 'ledger.search')}
            value={search.text}
            onChange={search.setText}
            onFocusChange={(isFocused) => isFocused && search.open()}
          />
        </View>
        {!search.isOpen && (
          <IconButton
            variant="secondary"
            icon={sortIcons[view.sort]}
            label={t('ledger.sort')}
            onPress={() => setIsSorting(true)}
          />
        )}
      </View>
      {!search.isOpen && (
        <View className="pt-1">
          <Choices
            scrolls
            label={t('ledger.filter')}
            options={contactFilters.map((value) => ({ value, label: t(`ledger.${value}`) }))}
            value={view.filter}
            onChange={(filter) => onChange({ filter })}
          />
          {view.filter === 'archived' && (
            <Text size="small" tone="muted">
              {t('ledger.archivedAbout')}
            </Text>
          )}
        </View>
      )}
      {isSorting && (
        <MenuSheet
          title={t('ledger.sort')}
          onClose={() => setIsSorting(false)}
          items={contactSorts.map((sort) => ({
            title: t(`ledger.${sort}First`),
            icon: sortIcons[sort],
            mark: sort === view.sort ? 'check-circle' : undefined,
            onPress: () => onChange({ sort }),
          }))}
        />
      )}
    </View>
  );
}
