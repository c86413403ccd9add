import { accounts } from './001-accounts';
import { adverts } from './002-adverts';
import { hiring } from './003-hiring';
import { reports } from './004-reports';
import { wrongGuesses } from './005-wrong-guesses';
import { advertRetries } from './006-advert-retries';
import { suspendedStudents } from './007-suspended-students';
import { plainLetters } from './008-plain-letters';

/** SQL scripts, run once each in the order of their names. */
export const migrations = {
  '001-accounts': accounts,
  '002-adverts': adverts,
  '003-hiring': hiring,
  '004-reports': reports,
  '005-wrong-guesses': wrongGuesses,
  '006-advert-retries': advertRetries,
  '007-suspended-students': suspendedStudents,
  '008-plain-letters': plainLetters,
};
