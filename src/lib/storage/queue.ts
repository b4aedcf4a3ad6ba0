export { createQueue } from '@/lib/queue';
