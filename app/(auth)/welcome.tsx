export { WelcomeView as default } from '@/components/account/WelcomeView';
