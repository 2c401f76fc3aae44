/** The tile's `nativeID`, by which the keyboard focuses it. */
export function getTileElementId(studentId: string): string {
  return `student-tile-${studentId}`;
}
