import { neighbourhoodCode } from './areas';
import { JOB_TYPES } from './jobTypes';
import { limits } from './limits';
import { Problem } from './problem';
import { nullable, objectOf, oneOf, optional, type Rule, text, withoutInvisibles } from './rules';
import { taxId } from './taxId';
import { availabilityGrid } from './weekRules';

const shortText = text(limits.shortText);

export const emailAddress: Rule<string> = (input) => {
  const email = text(limits.email)(input).toLowerCase();
  if (withoutInvisibles(email) !== email) throw new Problem('bad_character');
  if (!/^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/.test(email)) throw new Problem('bad_email');
  return email;
};

/** No mail ever confirms an address, so a stray comma or bracket would lock its owner out at the next sign-in. */
const newEmailAddress: Rule<string> = (input) => {
  const email = emailAddress(input);
  if (/[,;:<>()[\]"\\\p{Cc}]|\.[.@]|^\.|[^\p{L}\p{M}\d]$/u.test(email)) throw new Problem('bad_email');
  return email;
};

/** Not trimmed: in a password, a space counts like every other character. */
export const typedPassword: Rule<string> = (input) => {
  if (input == null || input === '') throw new Problem('required');
  if (typeof input !== 'string') throw new Problem('invalid');
  const password = input.normalize('NFC');
  if (Array.from(password).length > limits.passwordMax) {
    throw new Problem('too_long', undefined, { max: limits.passwordMax });
  }
  return password;
};

export const newPassword: Rule<string> = (input) => {
  const password = typedPassword(input);
  if (password.includes('\0')) throw new Problem('bad_character');
  if (Array.from(password).length < limits.passwordMin) {
    throw new Problem('too_short', undefined, { min: limits.passwordMin });
  }
  return password;
};

export const signInRules = { email: emailAddress, password: typedPassword };
export const signUpRules = { email: newEmailAddress, password: newPassword };
export const passwordChangeRules = { password: typedPassword, newPassword };

export const studentDetailRules = {
  name: shortText,
  university: shortText,
  course: shortText,
  neighbourhood: neighbourhoodCode,
};
export const studentFileRules = { cvKey: shortText, studyProofKey: shortText, idDocKey: shortText };
export const studentRules = { ...studentDetailRules, availability: availabilityGrid, ...studentFileRules };

const degrees =
  (max: number): Rule<number> =>
  (input) => {
    if (typeof input !== 'number' || !(Math.abs(input) <= max)) throw new Problem('invalid');
    return input;
  };

export const businessIdentityRules = { name: shortText, taxId, type: oneOf(JOB_TYPES) };
export const businessContactRules = {
  neighbourhood: neighbourhoodCode,
  address: shortText,
  contactRole: shortText,
};
export const businessRules = {
  ...businessIdentityRules,
  ...businessContactRules,
  location: optional(nullable(objectOf({ lat: degrees(90), lon: degrees(180) }))),
  photoKey: optional(nullable(shortText)),
};

/** A change to one of these sends the profile back to the reviewers. */
export const REVIEWED_STUDENT_FIELDS = ['name', 'university', 'studyProofKey', 'idDocKey'] as const;
export const REVIEWED_BUSINESS_FIELDS = ['name', 'taxId', 'address'] as const;
