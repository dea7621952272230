export * from '@/domain/queue';
