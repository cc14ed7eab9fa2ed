import * as v from 'valibot';
import { CountSchema, IsoDateSchema } from '../domain/schemas/fieldSchemas';
import { type DeviceData, DIAGNOSTIC_CODES } from '../types/deviceData';

export const DEFAULT_DEVICE_DATA: DeviceData = {
  deliveryLog: {
    coveredUntil: null,
    idsPastCoverage: [],
    zone: null,
    failed: [],
    missed: [],
    dismissedUntil: 0,
  },
  diagnostics: [],
  entitlement: null,
  flags: { notificationAsked: false, acknowledgedDamageCount: 0 },
  sunTimes: null,
};

const ReminderSummariesSchema = v.array(
  v.object({
    id: v.optional(v.string(), ''),
    title: v.string(),
    fireAt: v.number(),
  }),
);

const SUN_CACHE_FIELDS = {
  date: IsoDateSchema,
  lat: v.number(),
  lng: v.number(),
};

export const DEVICE_SCHEMAS: {
  [Name in keyof DeviceData]: v.GenericSchema<unknown, DeviceData[Name]>;
} = {
  deliveryLog: v.object({
    coveredUntil: v.nullable(v.number()),
    idsPastCoverage: v.optional(v.array(v.string()), []),
    zone: v.optional(
      v.nullable(v.object({ id: v.string(), offsetMs: v.number() })),
      null,
    ),
    failed: ReminderSummariesSchema,
    missed: ReminderSummariesSchema,
    dismissedUntil: v.number(),
  }),
  diagnostics: v.array(
    v.object({
      at: v.number(),
      code: v.picklist(DIAGNOSTIC_CODES),
      routeName: v.nullable(v.string()),
    }),
  ),
  entitlement: v.nullable(
    v.object({
      isVip: v.boolean(),
      expiresAt: v.nullable(v.number()),
      productId: v.string(),
      isExpiryEstimated: v.boolean(),
      lastCheckedAt: v.number(),
    }),
  ),
  flags: v.object({
    notificationAsked: v.boolean(),
    acknowledgedDamageCount: CountSchema,
  }),
  sunTimes: v.nullable(
    v.variant('state', [
      v.object({
        ...SUN_CACHE_FIELDS,
        state: v.literal('normal'),
        sunrise: v.nullable(v.number()),
        sunset: v.nullable(v.number()),
      }),
      v.object({ ...SUN_CACHE_FIELDS, state: v.literal('polarDay') }),
      v.object({ ...SUN_CACHE_FIELDS, state: v.literal('polarNight') }),
    ]),
  ),
};
