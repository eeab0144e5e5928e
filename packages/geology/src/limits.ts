export const LIMITS = {
  areaNameLength: 80,
  formationNameLength: 60,
  recordNameLength: 80,
  typeNameLength: 40,
  typeMarkLength: 3,
  fieldLabelLength: 40,
  notesLength: 20_000,
  customTypes: 5,
  fieldsPerType: 5,
  photosPerRecord: 10,
} as const;
