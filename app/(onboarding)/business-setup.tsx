export { BusinessSetup as default } from '@/components/account/BusinessSetup';
