import { type ReactElement, useState } from 'react';

import { useCookingTimers } from '../../hooks/useCooking';
import { TimerRows } from './TimerRows';
import { TimersSheet } from './TimersSheet';

interface TimerListProps {
  maxRowCount: number;
  /** The recipe on screen. Timers of other recipes also show their recipe's title. */
  recipeId?: string;
}

/** The timers that end soonest, with the sheet that lists all. It is empty without timers. */
export function TimerList(props: TimerListProps): ReactElement {
  const timers = useCookingTimers();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      {timers.length > 0 && (
        <TimerRows {...props} timers={timers} onPressRow={() => setIsSheetOpen(true)} />
      )}
      <TimersSheet isOpen={isSheetOpen} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
