import ArrowDownAZ from 'lucide-react-native/icons/arrow-down-a-z';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import ChefHat from 'lucide-react-native/icons/chef-hat';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { type ReactElement, useState } from 'react';
import { IconButton } from '../../components/IconButton';
import { MenuSheet } from '../../components/MenuSheet';
import type { RecipeSort } from '../../domain/search/types';
import { SORT_LABELS } from './libraryText';

const SORT_OPTIONS = [
  { value: 'newest', icon: Sparkles },
  { value: 'title', icon: ArrowDownAZ },
  { value: 'recentlyCooked', icon: ChefHat },
] as const;

interface SortButtonProps {
  sort: RecipeSort;
  onChange: (sort: RecipeSort) => void;
}

export function SortButton({ sort, onChange }: SortButtonProps): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <IconButton
        variant="square"
        icon={ArrowUpDown}
        label={`Sort: ${SORT_LABELS[sort]}`}
        onPress={() => setIsSheetOpen(true)}
      />
      <MenuSheet
        title="Sort by"
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        items={SORT_OPTIONS.map(({ value, icon }) => ({
          label: SORT_LABELS[value],
          icon,
          isSelected: value === sort,
          onPress: () => onChange(value),
        }))}
      />
    </>
  );
}
