import { type ReactElement, useEffect } from 'react';

import { Card } from '../../components/Card';
import { Sheet } from '../../components/Sheet';
import { SheetScrollView } from '../../components/SheetScrollView';
import { useCookingTimers } from '../../hooks/useCooking';
import { TimerControls } from './TimerControls';

interface TimersSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

/** Lists the timers of every recipe, and closes when the last one is removed. */
export function TimersSheet({ isOpen, onClose }: TimersSheetProps): ReactElement {
  const timers = useCookingTimers();

  useEffect(() => {
    if (isOpen && timers.length === 0) {
      onClose();
    }
  }, [isOpen, timers, onClose]);

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Timers">
      <SheetScrollView>
        <Card>
          {timers.map(timer => (
            <TimerControls key={timer.id} timer={timer} onNavigate={onClose} />
          ))}
        </Card>
      </SheetScrollView>
    </Sheet>
  );
}
