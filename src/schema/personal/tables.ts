/** Every kind of personal record shares one table, so that backup, merge and clear treat all alike. */
export interface RecordsTable {
  /** The pack that the record belongs to, or `APP_SCOPE`. */
  packId: string;
  kind: string;
  id: string;
  /** JSON, in the shape of the kind's schema. */
  value: string;
  /** Milliseconds since 1970. */
  updatedAt: number;
}

export interface PersonalTables {
  records: RecordsTable;
}

/** The `packId` of records that hold for every pack, such as the theme. No pack has an empty id. */
export const APP_SCOPE = '';
