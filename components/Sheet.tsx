import { type ReactElement, type ReactNode, useState } from 'react';
import { Overlay } from './Overlay';
import { SheetPanel } from './SheetPanel';

interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** `full` keeps the height constant, for content that changes as the user searches. */
  height?: 'content' | 'full';
  /**
   * Usually a `SheetScrollView` and a `SheetFooter`. They mount when the sheet opens, in a portal:
   * keep the state of a text input in a component inside the sheet, or its cursor will jump.
   */
  children: ReactNode;
}

export function Sheet(props: SheetProps): ReactElement | null {
  const { isOpen, onClose, title } = props;
  // The panel stays mounted after `isOpen` turns false, until it has slid out.
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) {
    setIsMounted(true);
  }
  if (!isMounted) {
    return null;
  }
  return (
    <Overlay role="dialog" label={title} isActive={isOpen} onClose={onClose}>
      <SheetPanel {...props} onHidden={() => setIsMounted(false)} />
    </Overlay>
  );
}
