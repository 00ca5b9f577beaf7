import type { ReactElement } from 'react';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { EmptyLibrary } from './EmptyLibrary';

export function LibraryScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Library" />
      <EmptyLibrary />
    </Screen>
  );
}
