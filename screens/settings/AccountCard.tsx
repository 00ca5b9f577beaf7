import pluralize from 'pluralize';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ThemedText } from '../../components/ThemedText';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { useAccount } from '../../contexts/AccountContext';
import { useCollectionCountsQuery } from '../../hooks/useCollectionCountsQuery';

export function AccountCard(): ReactElement {
  const { email } = useAccount().user;
  const counts = useCollectionCountsQuery().data;
  const summary =
    counts &&
    `${pluralize('recipe', counts.recipeCount, true)} · ${pluralize('cookbook', counts.cookbookCount, true)}`;

  const avatar = (
    <View
      aria-hidden
      className="my-1 size-control items-center justify-center rounded-full bg-primaryMuted"
    >
      <ThemedText variant="section" color="primary" allowFontScaling={false}>
        {email.charAt(0).toUpperCase()}
      </ThemedText>
    </View>
  );
  return (
    <Card>
      <ListRow leading={avatar} title={email} subtitle={summary} />
    </Card>
  );
}
