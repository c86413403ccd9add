const MIB = 1024 * 1024;

/** Text lengths are in code points, after trimming and NFC normalisation. */
export const limits = {
  email: 254,
  passwordMin: 8,
  passwordMax: 200,
  shortText: 200,
  title: 60,
  description: 1500,
  questions: 5,
  answer: 500,
  message: 2000,
  note: 1000,
  shifts: 28,
  advertsPerBusiness: 500,
  payMinCents: 100,
  payMaxCents: 10_000,
  studyPermitHours: 30,
  pdfBytes: 5 * MIB,
  photoBytes: 10 * MIB,
  photoPixels: 50_000_000,
  pageSize: 100,
  defaultPageSize: 20,
} as const;
