export { EggScreen as default } from '@/features/eggs/egg-screen';
