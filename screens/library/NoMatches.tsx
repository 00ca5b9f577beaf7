import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { PlaceholderMessage } from '../../components/PlaceholderMessage';
import { IconBadge } from '../../components/IconBadge';
import type { SearchCriteria } from '../../domain/search/types';
import { useIsWindowShort } from '../../hooks/useIsWindowShort';
import { describeNoMatches } from './libraryText';

interface NoMatchesProps {
  criteria: SearchCriteria;
  onClear: () => void;
}

export function NoMatches({ criteria, onClear }: NoMatchesProps): ReactElement {
  const isWindowShort = useIsWindowShort();
  return (
    <View className={isWindowShort ? 'pt-0' : 'pt-12'}>
      <PlaceholderMessage
        illustration={<IconBadge icon={SearchX} size="large" />}
        title="No matches"
        message={describeNoMatches(criteria)}
      >
        <Button variant="secondary" label="Clear filters" onPress={onClear} />
      </PlaceholderMessage>
    </View>
  );
}
