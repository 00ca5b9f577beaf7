import { useState } from 'react';

interface SheetSubject<Subject> {
  /** Null until the first `open`. It outlasts `close`, so the sheet has content as it slides out. */
  subject: Subject | null;
  isOpen: boolean;
  open: (subject: Subject) => void;
  close: () => void;
}

/** The state of a sheet that opens for one item of a list. */
export function useSheetSubject<Subject>(): SheetSubject<Subject> {
  const [subject, setSubject] = useState<Subject | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  return {
    subject,
    isOpen,
    open(newSubject) {
      setSubject(newSubject);
      setIsOpen(true);
    },
    close: () => setIsOpen(false),
  };
}
