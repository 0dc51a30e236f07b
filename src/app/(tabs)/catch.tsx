export { CatchScreen as default } from '@/features/catch/catch-screen';
