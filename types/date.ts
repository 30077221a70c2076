/** A local calendar date, `YYYY-MM-DD`. Keys sort and compare chronologically as strings. */
export type DateKey = string;
