export { ExportScreen as default } from '@/components/Export/ExportScreen';
