import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SheetFooter } from '../../components/SheetFooter';
import { SheetScrollView } from '../../components/SheetScrollView';
import { useIsOnline } from '../../hooks/useIsOnline';

interface StartViewProps {
  rows: { icon: LucideIcon; title: string; subtitle: string }[];
  /** Why the previous attempt failed. */
  errorMessage: string | null;
  offlineMessage: string;
  actionLabel: string;
  onStart: () => void;
}

export function StartView({
  rows,
  errorMessage,
  offlineMessage,
  actionLabel,
  onStart,
}: StartViewProps): ReactElement {
  const isOnline = useIsOnline();
  return (
    <>
      <SheetScrollView>
        {!isOnline && <Notice icon={CloudOff} message={offlineMessage} />}
        {isOnline && errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
        <Card>
          {rows.map(({ icon, title, subtitle }) => (
            <ListRow
              key={title}
              title={title}
              subtitle={subtitle}
              leading={<IconBadge icon={icon} />}
            />
          ))}
        </Card>
      </SheetScrollView>
      <SheetFooter>
        <Button label={actionLabel} isDisabled={!isOnline} onPress={onStart} />
      </SheetFooter>
    </>
  );
}
