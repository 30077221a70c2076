/** A half-open range of UTF-16 offsets within one string. */
export interface TextRange {
  start: number;
  end: number;
}
