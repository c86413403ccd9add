export { RoleChoice as default } from '@/components/account/RoleChoice';
