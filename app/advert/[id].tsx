export { AdvertScreen as default } from '@/components/adverts/AdvertScreen';
