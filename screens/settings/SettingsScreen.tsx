import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { ControlLabel } from '../../components/ControlLabel';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { TitleBar } from '../../components/TitleBar';
import { useCollectionCountsQuery } from '../../hooks/useCollectionCountsQuery';
import type { ScreenProps } from '../../navigation/types';
import { ExportRow } from '../archives/ExportRow';
import { ImportRow } from '../archives/ImportRow';
import { SyncCard } from '../sync/SyncCard';
import { AccountCard } from './AccountCard';
import { DeleteAccountRow } from './DeleteAccountRow';
import { SignOutRow } from './SignOutRow';
import { UnitsControl } from './UnitsControl';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>): ReactElement {
  const deletedRecipeCount = useCollectionCountsQuery().data?.deletedRecipeCount;
  return (
    <Screen>
      <TitleBar title="Settings" />
      <ScreenScrollView className="gap-4 pt-0.5">
        <AccountCard />
        <View>
          <ControlLabel>Sync</ControlLabel>
          <SyncCard />
        </View>
        <View>
          <ControlLabel>Units</ControlLabel>
          <UnitsControl />
        </View>
        <View>
          <ControlLabel>Your recipes</ControlLabel>
          <Card>
            <ImportRow />
            <ExportRow />
            <ListRow
              title="Recently deleted"
              icon={Trash}
              value={deletedRecipeCount ? String(deletedRecipeCount) : undefined}
              onPress={() => navigation.navigate('RecentlyDeleted')}
            />
          </Card>
        </View>
        <Card>
          <SignOutRow />
          <DeleteAccountRow />
        </Card>
      </ScreenScrollView>
    </Screen>
  );
}
