/** Records as a browser holds them, for starting the app with something already saved. */

/** Takes records by `<collection>/<id>`, in format version 1. A string is stored as it is. */
export function storedEntries(records: Record<string, unknown>): { name: string; value: string }[] {
  return Object.entries(records).map(([key, data]) => ({
    name: `casefork/${key}`,
    value: typeof data === 'string' ? data : JSON.stringify({ version: 1, data }),
  }));
}
