const TIMESTAMP_FIELD_PATTERN = /(?:At|Times|From|Until)$/;

/** 0 and values beyond the range of Date stand for "never" and "without end". */
function formatTimestamp(timestamp: number): string | null {
  const date = new Date(timestamp);
  return timestamp === 0 || Number.isNaN(date.getTime()) ? null : date.toISOString();
}

function formatValue(field: string, value: unknown): unknown {
  if (typeof value === 'number') return TIMESTAMP_FIELD_PATTERN.test(field) ? formatTimestamp(value) : value;
  if (Array.isArray(value)) return value.map((item) => formatValue(field, item));
  return typeof value === 'object' && value !== null ? formatTimestamps(value) : value;
}

/** Returns `record` with each timestamp, at any depth, in ISO 8601. */
export function formatTimestamps(record: object): Record<string, unknown> {
  return Object.fromEntries(Object.entries(record).map(([field, value]) => [field, formatValue(field, value)]));
}
