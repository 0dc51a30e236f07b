export { DexScreen as default } from '@/features/dex/dex-screen';
