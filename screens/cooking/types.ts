import type { CookingSession } from '../../domain/cooking/cookingSession';
import type { RecipeSectionProps } from '../recipe/types';

export interface CookingSectionProps extends RecipeSectionProps {
  session: CookingSession;
}
