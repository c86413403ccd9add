import type { businessRules, passwordChangeRules, signInRules, studentRules } from '@/domain/accountRules';
import type { Business, Me, SignedIn, StudentProfile } from '@/domain/api/accounts';
import type { Checked } from '@/domain/rules';
import type { Role } from '@/domain/statuses';
import { askBrowserForCode } from '@/lib/browserSignIn';
import { http } from '@/lib/http';
import { locateAddress } from '@/lib/locateAddress';
import { beginSession, signOut } from '@/lib/session';

export type Login = Checked<typeof signInRules>;
type StudentInput = Checked<typeof studentRules>;
type BusinessInput = Omit<Checked<typeof businessRules>, 'location'>;

const enter = async (path: string, body: object) =>
  beginSession((await http.post<SignedIn>(path, body)).data);

export const registerAccount = (login: Login) => enter('/auth/register', login);

export const signInWithPassword = (login: Login) => enter('/auth/login', login);

export async function signInThroughBrowser(prompt: 'login' | 'create') {
  const grant = await askBrowserForCode(prompt);
  if (grant) await enter('/auth/login', grant);
}

export const chooseRole = async (role: Role) => (await http.post<Me>('/me/role', { role })).data;

export const submitStudent = async (input: StudentInput) =>
  (await http.put<StudentProfile>('/me/student', input)).data;

export const amendStudent = async (changes: Partial<StudentInput>) =>
  (await http.patch<StudentProfile>('/me/student', changes)).data;

export async function submitBusiness(input: BusinessInput) {
  const location = await locateAddress(input.address);
  return (await http.put<Business>('/me/business', { ...input, location })).data;
}

export async function amendBusiness(changes: Partial<BusinessInput>, saved: Business) {
  const unplaced = changes.address ?? (saved.location ? undefined : saved.address);
  const location = unplaced ? await locateAddress(unplaced) : null;
  return (await http.patch<Business>('/me/business', { ...changes, ...(location && { location }) })).data;
}

export const changePassword = async (input: Checked<typeof passwordChangeRules>) =>
  beginSession((await http.put<SignedIn>('/me/password', input)).data);

export async function eraseAccount(data: { password: string }) {
  await http.delete('/me', { data });
  await signOut();
}

export const eraseSuspendedAccount = (login: Login) => http.post('/auth/delete-account', login);
