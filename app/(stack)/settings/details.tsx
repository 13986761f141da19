export { SenderDetailsScreen as default } from '@/components/Settings/SenderDetailsScreen';
