import type { pages as english } from '../en/pages';

export const pages: typeof english = {
  signIn: 'Inicia la sessió',
  register: 'Crea un compte',
  email: 'Correu electrònic',
  password: 'Contrasenya',
  toRegister: 'És el primer cop? Crea un compte',
  toSignIn: 'Ja tens un compte? Inicia la sessió',
  badRequest: 'Aquest enllaç d’accés no és vàlid',
  badRequestHelp: 'Torna a l’app i comença de nou.',
  choosePassword: 'Tria una contrasenya nova',
  newPassword: 'Contrasenya nova',
  savePassword: 'Desa la contrasenya',
  passwordSaved: 'Contrasenya desada',
  passwordSavedHelp: 'Obre l’app i inicia la sessió amb la contrasenya nova.',
};
