export { ClientsScreen as default } from '@/components/Clients/ClientsScreen';
