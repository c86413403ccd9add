export { ApplicantList as default } from '@/components/applications/ApplicantList';
