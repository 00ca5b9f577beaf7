import type { AxiosInstance } from 'axios';
import type { ApiSchemas } from '../api/types';

export type GroceryItem = ApiSchemas['GroceryItem'];

export interface GroceryService {
  /** Creates a shopping list and returns the address of its page. Rejects on a refusal. */
  send(items: GroceryItem[], title?: string): Promise<{ url: string }>;
}

export function createGroceryService(api: AxiosInstance): GroceryService {
  return {
    async send(items, title) {
      const body: ApiSchemas['GroceryListRequest'] = { items, title };
      return (await api.post<ApiSchemas['GroceryListLink']>('/grocery', body)).data;
    },
  };
}
