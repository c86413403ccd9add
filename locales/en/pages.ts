/** The pages that the server itself shows in a browser. */
export const pages = {
  signIn: 'Sign in',
  register: 'Create account',
  email: 'Email',
  password: 'Password',
  toRegister: 'New here? Create an account',
  toSignIn: 'Already have an account? Sign in',
  badRequest: 'This sign-in link is not valid',
  badRequestHelp: 'Go back to the app and start again.',
  choosePassword: 'Choose a new password',
  newPassword: 'New password',
  savePassword: 'Save password',
  passwordSaved: 'Password saved',
  passwordSavedHelp: 'Open the app and sign in with your new password.',
};
