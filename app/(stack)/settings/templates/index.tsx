export { TemplatesScreen as default } from '@/components/Templates/TemplatesScreen';
