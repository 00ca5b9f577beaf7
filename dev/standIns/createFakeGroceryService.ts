import type { GroceryService } from '../../services/grocery/groceryService';

export const FAKE_GROCERY_URL = 'https://groceries.dogear.invalid/list';

export function createFakeGroceryService(): GroceryService {
  return { send: async () => ({ url: FAKE_GROCERY_URL }) };
}
