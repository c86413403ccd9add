export { AdvertList as default } from '@/components/adverts/AdvertList';
