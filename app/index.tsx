export { QueueScreen as default } from '@/components/Queue/QueueScreen';
