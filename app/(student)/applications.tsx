export { ApplicationList as default } from '@/components/applications/ApplicationList';
