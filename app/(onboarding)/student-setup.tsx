export { StudentSetup as default } from '@/components/account/StudentSetup';
