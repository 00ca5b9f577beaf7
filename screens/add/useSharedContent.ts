import { useEffect, useEffectEvent, useState } from 'react';
import { useDeviceServices } from '../../contexts/DeviceServicesContext';
import { parseSharedText, type SharedContent } from '../../domain/imports/parseSharedText';
import type { AddFlow } from './useAddFlow';

/** Imports what other apps share, one item at a time. */
export function useSharedContent({
  isOpen,
  view,
  showView,
  startImport,
  queueLink,
}: AddFlow): void {
  const { shareReceiver } = useDeviceServices();
  const [waitingItems, setWaitingItems] = useState<SharedContent[]>([]);
  const isSheetBusy = isOpen && (view.name === 'importing' || view.name === 'text');

  const receiveTexts = useEffectEvent((texts: string[]) => {
    for (const item of texts.map(parseSharedText)) {
      // Links that cannot have the sheet at once go to the server, and appear in Library.
      if (item.type === 'link' && (texts.length > 1 || isSheetBusy)) {
        queueLink(item.url);
      } else {
        setWaitingItems(items => [...items, item]);
      }
    }
  });

  const startItem = useEffectEvent((item: SharedContent) => {
    setWaitingItems(items => items.slice(1));
    if (item.type === 'link') {
      startImport({ source: item });
    } else {
      showView({ name: 'text', sharedText: item.text });
    }
  });

  useEffect(() => shareReceiver.subscribe(texts => receiveTexts(texts)), [shareReceiver]);
  useEffect(() => {
    if (waitingItems[0] && !isSheetBusy) {
      startItem(waitingItems[0]);
    }
  }, [waitingItems, isSheetBusy]);
}
