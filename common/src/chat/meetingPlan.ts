import * as z from 'zod';
import { timestampSchema } from '../api/primitives';
import { DAY_MS, HOUR_MS } from '../time';

export const MAX_PLAN_LEAD_TIME_MS = 365 * DAY_MS;

/** A plan can still be accepted, cancelled and shared for this long after startsAt. */
export const PLAN_DURATION_MS = 3 * HOUR_MS;

export const planResponseSchema = z.enum(['accepted', 'declined', 'cancelled']);

export type PlanResponse = z.infer<typeof planResponseSchema>;

export const planStateSchema = z.enum(['proposed', ...planResponseSchema.options]);

export type PlanState = z.infer<typeof planStateSchema>;

/** The place is the message's body, so that moderation treats it like any text. */
export const meetingPlanSchema = z.object({ startsAt: timestampSchema, state: planStateSchema });

export type MeetingPlan = z.infer<typeof meetingPlanSchema>;

export function isValidPlanTime(startsAt: number, now: number): boolean {
  return startsAt > now && startsAt <= now + MAX_PLAN_LEAD_TIME_MS;
}

export function hasPlanEnded({ startsAt }: MeetingPlan, now: number): boolean {
  return now >= startsAt + PLAN_DURATION_MS;
}

/** Returns the responses that the plan's proposer, or else its recipient, can send at `now`. */
export function getAllowedPlanResponses(plan: MeetingPlan, isProposer: boolean, now: number): PlanResponse[] {
  if (hasPlanEnded(plan, now)) return [];
  if (plan.state === 'proposed') return isProposer ? ['cancelled'] : ['accepted', 'declined'];
  return plan.state === 'accepted' ? ['cancelled'] : [];
}
