import { LoginForm } from '@/components/account/LoginForm';

export default function RegisterRoute() {
  return <LoginForm startWith="register" />;
}
