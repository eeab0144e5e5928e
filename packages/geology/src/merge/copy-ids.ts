/*
 * Keeping both gives their record the id `<id>-copy1`. The id says what it is a copy of, so the
 * same file is recognised when it comes again, also after a trip through CSV or another tablet.
 */
const COPY_SUFFIX = /-copy\d{1,3}$/;

export function isCopyId(id: string): boolean {
  return COPY_SUFFIX.test(id);
}

export function originalIdOf(id: string): string {
  return id.replace(COPY_SUFFIX, "");
}

export function copySuffix(copyNumber: number): string {
  return `-copy${copyNumber}`;
}
