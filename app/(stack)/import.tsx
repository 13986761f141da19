export { ImportScreen as default } from '@/components/Import/ImportScreen';
