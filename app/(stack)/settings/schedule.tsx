export { ScheduleScreen as default } from '@/components/Schedule/ScheduleScreen';
