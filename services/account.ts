import type { businessRules, passwordChangeRules, signInRules, studentRules } from '@/domain/accountRules';
import type { Business, Me, SignedIn, StudentProfile } from '@/domain/api/accounts';
import type { Checked } from '@/domain/rules';
import type { Role } from '@/domain/statuses';
import { askBrowserForCode } from '@/lib/browserSignIn';
import { http } from '@/lib/http';
import { locateAddress } from '@/lib/locateAddress';
import { beginSession, signOut } from '@/lib/session';

type Login = Checked<typeof signInRules>;
type StudentInput = Checked<typeof studentRules>;
export type BusinessInput = Omit<Checked<typeof businessRules>, 'location'>;

const enter = async (path: string, body: object) =>
  beginSession((await http.post<SignedIn>(path, body)).data);

export const registerAccount = (login: Login) => enter('/auth/register', login);

export const signInWithPassword = (login: Login) => enter('/auth/login', login);

export async function signInThroughBrowser() {
  const grant = await askBrowserForCode();
  if (grant) await enter('/auth/login', grant);
}

export const chooseRole = async (role: Role) => (await http.post<Me>('/me/role', { role })).data;

export const submitStudent = async (input: StudentInput) =>
  (await http.put<StudentProfile>('/me/student', input)).data;

export const amendStudent = async (changes: Partial<StudentInput>) =>
  (await http.patch<StudentProfile>('/me/student', changes)).data;

export async function saveBusiness(input: BusinessInput, saved?: Business) {
  const known = saved?.address === input.address ? saved.location : null;
  const body = { ...input, location: known ?? (await locateAddress(input.address)) };
  return (await http<Business>('/me/business', { method: saved ? 'PATCH' : 'PUT', data: body })).data;
}

export const changePassword = async (input: Checked<typeof passwordChangeRules>) =>
  beginSession((await http.put<SignedIn>('/me/password', input)).data);

export async function eraseAccount(data: { password: string }) {
  await http.delete('/me', { data });
  await signOut();
}
