export { BlockedList as default } from '@/components/safety/BlockedList';
