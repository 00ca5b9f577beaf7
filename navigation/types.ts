import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { UnsavedEdit } from '../domain/editor/editorSession';
import type { CalendarDate } from '../domain/plan/calendarDates';
import type { RecipeDraft } from '../domain/recipes/recipeDraft';

export type TabParams = {
  Library: undefined;
  Cookbooks: undefined;
  /** Shows the week of `date`, or the current week. */
  Plan: { date?: CalendarDate } | undefined;
};

/** An existing recipe, a new one that starts from `draft`, or an edit from an earlier launch. */
export type EditorParams =
  | { mode: 'edit'; recipeId: string }
  | { mode: 'create'; draft?: RecipeDraft; pendingImportId?: string }
  | { mode: 'review'; draft: RecipeDraft; isServingsGuessed: boolean; pendingImportId?: string }
  | { mode: 'restore'; edit: UnsavedEdit };

export type StackParams = {
  SignIn: undefined;
  SignInCode: { email: string };
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  /** `servings` is the stepper's initial count, in place of the saved one. */
  Recipe: { recipeId: string; servings?: number };
  Editor: EditorParams;
  Cooking: { recipeId: string };
  Cookbook: { cookbookId: string };
  Settings: undefined;
  RecentlyDeleted: undefined;
};

export type ScreenProps<Name extends keyof StackParams> = NativeStackScreenProps<StackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends StackParams {}
  }
}
