import { LoginForm } from '@/components/account/LoginForm';

export default function SignInRoute() {
  return <LoginForm startWith="signIn" />;
}
