import type { Point } from '../barcelona';
import type { JobType } from '../jobTypes';
import type { Role, Verification } from '../statuses';
import type { WeekRange } from '../week';

export type User = { id: string; email: string; role: Role | 'reviewer' | null };

export type Tokens = { accessToken: string; refreshToken: string };

/** Register, login, refresh and `PUT /me/password` all answer with this. */
export type SignedIn = Tokens & { user: User };

type Reviewed = { verification: Verification; rejectReason: string | null };

export type StudentProfile = Reviewed & {
  userId: string;
  name: string;
  university: string;
  course: string;
  neighbourhood: string;
  availability: WeekRange[];
  cvKey: string;
  cvName: string;
  /** False once the ID and study proof are erased: an edit that needs a new check must bring new ones. */
  documentsOnFile: boolean;
};

export type Business = Reviewed & {
  id: string;
  ownerUserId: string;
  name: string;
  taxId: string;
  type: JobType;
  neighbourhood: string;
  address: string;
  contactRole: string;
  location: Point | null;
  photoKey: string | null;
};

export type Me = { user: User; student: StudentProfile | null; business: Business | null };

export const FILE_KINDS = ['cv', 'studyProof', 'idDoc', 'photo'] as const;
export type FileKind = (typeof FILE_KINDS)[number];

export type UploadedFile = { key: string; name: string; size: number };

/** `GET /auth/about`: the operator's settings that screens show, before sign-in too. */
export type ServiceFacts = {
  operatorContact: string | null;
  referencePayPerHour: number;
  documentRetentionDays: number;
};
