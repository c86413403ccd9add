import type { pages as english } from '../en/pages';

export const pages: typeof english = {
  signIn: 'Iniciar sesión',
  register: 'Crear cuenta',
  email: 'Correo electrónico',
  password: 'Contraseña',
  toRegister: '¿Es tu primera vez? Crea una cuenta',
  toSignIn: '¿Ya tienes cuenta? Inicia sesión',
  badRequest: 'Este enlace de acceso no es válido',
  badRequestHelp: 'Vuelve a la app y empieza de nuevo.',
  choosePassword: 'Elige una contraseña nueva',
  newPassword: 'Contraseña nueva',
  savePassword: 'Guardar contraseña',
  passwordSaved: 'Contraseña guardada',
  passwordSavedHelp: 'Abre la app e inicia sesión con tu contraseña nueva.',
};
