import type { AxiosInstance } from 'axios';
import type { ApiSchemas } from '../api/types';

export type NutritionRequest = ApiSchemas['NutritionRequest'];
export type NutritionEstimate = ApiSchemas['NutritionEstimate'];
export type IngredientEstimate = ApiSchemas['IngredientEstimate'];
export type Food = ApiSchemas['FoodSummary'];

export async function estimateNutrition(
  api: AxiosInstance,
  request: NutritionRequest,
): Promise<NutritionEstimate> {
  return (await api.post<NutritionEstimate>('/nutrition', request)).data;
}

export async function searchFoods(api: AxiosInstance, query: string): Promise<Food[]> {
  const response = await api.get<ApiSchemas['FoodSearchResults']>('/nutrition/foods', {
    params: { query },
  });
  return response.data.foods;
}
