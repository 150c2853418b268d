import { defineText } from '@haulnote/presentation/text/translate';
import { nounText } from '../../shared/i18n/noun.locales';

export const authText = defineText('towerAuth', {
  en: {
    ...nounText.en,
    password: 'Password',
    signIn: 'Sign in',
    signOut: 'Sign out',
    sessionEnded: 'Your session has ended. Sign in to go on where you were.',
    forgotten: 'Forgot your password? An administrator can reset it.',
    'error.invalid_credentials': 'Invalid credentials',
    changePassword: 'Change password',
    currentPassword: 'Current password',
    newPassword: 'New password',
    passwordChanged: 'Password changed',
  },
  pt: {
    ...nounText.pt,
    password: 'Senha',
    signIn: 'Entrar',
    signOut: 'Sair',
    sessionEnded: 'Sua sessão terminou. Entre para continuar de onde parou.',
    forgotten: 'Esqueceu a senha? Um administrador pode redefini-la.',
    'error.invalid_credentials': 'E-mail ou senha inválidos',
    changePassword: 'Alterar senha',
    currentPassword: 'Senha atual',
    newPassword: 'Nova senha',
    passwordChanged: 'Senha alterada',
  },
  es: {
    ...nounText.es,
    password: 'Contraseña',
    signIn: 'Entrar',
    signOut: 'Cerrar sesión',
    sessionEnded: 'Tu sesión terminó. Entra para seguir donde estabas.',
    forgotten: '¿Olvidaste tu contraseña? Un administrador puede restablecerla.',
    'error.invalid_credentials': 'Correo o contraseña no válidos',
    changePassword: 'Cambiar contraseña',
    currentPassword: 'Contraseña actual',
    newPassword: 'Nueva contraseña',
    passwordChanged: 'Contraseña cambiada',
  },
});
