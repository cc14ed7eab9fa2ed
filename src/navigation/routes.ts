import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CountdownPrefill } from '../domain/countdown/countdownDraft';
import type { LimitName } from '../domain/vip/freeLimits';

export const ORIGIN_TABS = ['Today', 'ReviewTab', 'ToolsTab'] as const;

/** `originTab` is the tab that opened the route and that Back returns to. */
type OriginParams = { originTab?: (typeof ORIGIN_TABS)[number] };

/** A master/detail route. `id` selects the detail; see `useDetailSelection`. */
type DetailParams = (OriginParams & { id?: string }) | undefined;

export type ReviewStackParams = {
  Review: DetailParams;
  ReviewSession: undefined;
};

export type TasksStackParams = { Tasks: DetailParams };

/** Links fill these parameters, so screens read them through `readTextParam`. */
export type ToolsStackParams = {
  Tools: undefined;
  Special: DetailParams;
  Holidays: (OriginParams & { month?: string; day?: string }) | undefined;
  LeavePlanner: undefined;
  Span: { from?: string; to?: string } | undefined;
  Offset: { from?: string; days?: string } | undefined;
  Age: { birth?: string; lunar?: string; leap?: string } | undefined;
  Other: DetailParams;
};

export type MineStackParams = { Mine: DetailParams };

export type TabParams = {
  Today: undefined;
  ReviewTab: NavigatorScreenParams<ReviewStackParams> | undefined;
  TasksTab: NavigatorScreenParams<TasksStackParams> | undefined;
  ToolsTab: NavigatorScreenParams<ToolsStackParams> | undefined;
  MineTab: NavigatorScreenParams<MineStackParams> | undefined;
};

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  CountdownEditor: { id?: string; prefill?: CountdownPrefill } | undefined;
  PlanEditor: { id?: string } | undefined;
  ReviewEditor:
    { id?: string; prefill?: { title: string; articleId: string } } | undefined;
  TaskEditor: { id?: string; text?: string } | undefined;
  Paywall: { limit?: LimitName } | undefined;
  Legal: { page: 'terms' | 'privacy' };
};

export type RootScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
