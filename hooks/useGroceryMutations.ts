import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAccount } from '../contexts/AccountContext';
import { useDeviceServices } from '../contexts/DeviceServicesContext';
import type { GroceryItem } from '../services/grocery/groceryService';

interface GroceryList {
  title: string;
  items: GroceryItem[];
}

/** Creates the list and opens its page. */
export function useSendGroceryListMutation(): UseMutationResult<void, Error, GroceryList> {
  const { grocery } = useAccount();
  const { linkOpener } = useDeviceServices();
  return useMutation({
    async mutationFn({ title, items }) {
      const { url } = await grocery.send(items, title);
      await linkOpener.openUrl(url);
    },
    meta: { hasInlineError: true },
  });
}

export function useShareGroceryListMutation(): UseMutationResult<void, Error, GroceryList> {
  const { shareSheet } = useDeviceServices();
  return useMutation({
    mutationFn: ({ title, items }) =>
      shareSheet.shareText([title, '', ...items.map(item => `• ${item.text}`)].join('\n')),
  });
}
